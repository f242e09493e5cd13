import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';

interface EndingButtonProps {
  label: string;
  question: { title: string; message: string; cancel?: string };
  run: () => Promise<unknown>;
  onDone?: () => void;
}

/** Deletes or cancels a listing, after asking. */
export function EndingButton({ label, question, run, onDone }: EndingButtonProps): ReactNode {
  const ending = useMutation({ mutationFn: run, onSuccess: onDone, onError: toast.failure });

  async function ask(): Promise<void> {
    if (await confirm({ ...question, action: label, destructive: true })) ending.mutate();
  }

  return (
    <Button
      label={label}
      variant="dangerOutline"
      loading={ending.isPending}
      onPress={() => void ask()}
    />
  );
}
