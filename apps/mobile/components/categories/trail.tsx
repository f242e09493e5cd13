import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { goToTab } from '@/services/go-to-tab';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { categoryMessages } from '@/i18n/messages/categories';
import { useMessages } from '@/i18n/use-messages';

interface Step {
  label: string;
  onPress: () => void;
}

/** The way back up, from all categories down to `here`. */
export function Trail({ parent, here }: { parent?: Step; here: string }): ReactNode {
  const t = useMessages(categoryMessages);
  const root = { label: t('allCategories'), onPress: () => goToTab('/categories') };
  return (
    <View
      role="navigation"
      aria-label={t('trail')}
      className="-my-2 flex-row flex-wrap items-center gap-x-1"
    >
      {(parent ? [root, parent] : [root]).map(({ label, onPress }) => (
        <Fragment key={label}>
          <Tappable role="link" onPress={onPress} className="min-h-11 justify-center">
            <Text variant="caption" bold tone="brand">
              {label}
            </Text>
          </Tappable>
          <Icon name="chevron-forward" size={13} tone="muted" />
        </Fragment>
      ))}
      <Text variant="caption" tone="muted">
        {here}
      </Text>
    </View>
  );
}
