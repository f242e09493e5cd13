import { limits } from '@city-market/core/limits';
import { object } from 'yup';
import { useRules } from '@/components/ui/form/rules';
import { useForm, type FormState } from '@/components/ui/form/use-form';
import { useUpdateMe } from '@/hooks/me';

export function useNameForm(name: string, onSaved: () => void): FormState<{ name: string }> {
  const rules = useRules();
  const update = useUpdateMe();
  return useForm({
    initialValues: { name },
    schema: object({ name: rules.text({ max: limits.nameLength }) }),
    onSubmit: (values) => update.mutateAsync({ name: values.name.trim() }),
    onDone: () => onSaved(),
  });
}
