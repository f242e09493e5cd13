import type { Applicant, SellerDecision } from '@city-market/core/api/sellers';
import { limits } from '@city-market/core/limits';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { object } from 'yup';
import { Button, type ButtonProps } from '@/components/ui/button';
import { FormText } from '@/components/ui/form/fields';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { useRules } from '@/components/ui/form/rules';
import { useForm } from '@/components/ui/form/use-form';
import { toast } from '@/components/ui/toast';
import { useDecideSeller } from '@/hooks/verification';
import { operatorMessages } from '@/i18n/messages/operator';
import { useMessages } from '@/i18n/use-messages';

const choices = {
  approve: { decision: { status: 'verified', tier: 'standard' }, variant: 'primary' },
  approveGold: { decision: { status: 'verified', tier: 'gold' }, variant: 'secondary' },
  reinstate: { decision: { status: 'verified' }, variant: 'secondary' },
  makeGold: { decision: { status: 'verified', tier: 'gold' }, variant: 'secondary' },
  makeStandard: { decision: { status: 'verified', tier: 'standard' }, variant: 'outline' },
  reject: { decision: { status: 'rejected' }, variant: 'dangerOutline' },
  suspend: { decision: { status: 'suspended' }, variant: 'dangerOutline' },
} as const satisfies Record<string, { decision: SellerDecision; variant: ButtonProps['variant'] }>;
type Choice = keyof typeof choices;
type Refusing = 'reject' | 'suspend';

function choicesFor({ status, tier }: Applicant): Choice[] {
  const byStatus: Record<Applicant['status'], Choice[]> = {
    pending: ['approve', 'approveGold', 'reject'],
    verified: [tier === 'gold' ? 'makeStandard' : 'makeGold', 'suspend'],
    rejected: ['approve'],
    suspended: ['reinstate'],
  };
  return byStatus[status];
}

interface ReasonSheetProps {
  choice: Refusing;
  sellerName: string;
  onDecide: (decision: SellerDecision) => Promise<void>;
  onClose: () => void;
}

function ReasonSheet({ choice, sellerName, onDecide, onClose }: ReasonSheetProps): ReactNode {
  const t = useMessages(operatorMessages);
  const { status } = choices[choice].decision;
  const form = useForm({
    initialValues: { reason: '' },
    schema: object({ reason: useRules().text({ max: limits.noteLength }) }),
    onSubmit: ({ reason }) => onDecide({ status, reason }),
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={sellerName} action={t(choice)} destructive onClose={onClose}>
      <FormText name="reason" label={t('reason')} hint={t(`reasonHint_${status}`)} multiline />
    </FormSheet>
  );
}

export function SellerDecisions({ seller }: { seller: Applicant }): ReactNode {
  const t = useMessages(operatorMessages);
  const mutation = useDecideSeller(seller.id);
  const [refusing, setRefusing] = useState<Refusing>();

  async function decide(decision: SellerDecision): Promise<void> {
    await mutation.mutateAsync(decision);
    toast.success(t('decided', { name: seller.name }));
  }

  function choose(choice: Choice): void {
    if (choice === 'reject' || choice === 'suspend') setRefusing(choice);
    else decide(choices[choice].decision).catch(toast.failure);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {choicesFor(seller).map((choice) => (
        <Button
          key={choice}
          size="sm"
          className="grow"
          variant={choices[choice].variant}
          label={t(choice)}
          disabled={mutation.isPending}
          loading={mutation.isPending && mutation.variables === choices[choice].decision}
          onPress={() => choose(choice)}
        />
      ))}
      {refusing && (
        <ReasonSheet
          choice={refusing}
          sellerName={seller.name}
          onDecide={decide}
          onClose={() => setRefusing(undefined)}
        />
      )}
    </View>
  );
}
