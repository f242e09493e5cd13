import type { User } from '@city-market/core/api/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNameForm } from '@/components/auth/use-name-form';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { FormText } from '@/components/ui/form/fields';
import { Form, FormError, SubmitButton } from '@/components/ui/form/form';
import { goBack } from '@/components/ui/go-back';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import { useMe } from '@/hooks/me';
import { ltr } from '@/i18n/bidi';
import { accountMessages } from '@/i18n/messages/account';
import { authMessages } from '@/i18n/messages/auth';
import { commonMessages } from '@/i18n/messages/common';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

function ProfileForm({ user }: { user: User }): ReactNode {
  const t = useMessages(accountMessages);
  const auth = useMessages(authMessages);
  const common = useMessages(commonMessages);
  const format = useFormat();
  const form = useNameForm(user.name, () => {
    toast.success(common('saved'));
    goBack('/account');
  });
  return (
    <Form form={form} guard>
      <Card className="gap-4">
        <FormText name="name" label={auth('name')} hint={auth('nameHint')} autoComplete="name" />
        <FormError />
        <SubmitButton label={common('save')} pointsToErrors={false} />
      </Card>
      <Card className="gap-3">
        <DetailRow label={t('signsInWith')} value={ltr(user.phone ?? user.email ?? '')} />
        <DetailRow label={t('memberSince')} value={format.date(user.createdAt)} />
      </Card>
    </Form>
  );
}

export function ProfileScreen(): ReactNode {
  const t = useMessages(accountMessages);
  return (
    <Screen form title={t('profile')}>
      <QueryState query={useMe()}>{(user) => <ProfileForm user={user} />}</QueryState>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          tint="danger"
          title={t('deleteAccount')}
          onPress={() => router.push('/delete-account')}
        />
      </ListGroup>
    </Screen>
  );
}
