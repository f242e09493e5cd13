import type { OwnReview } from '@city-market/core/api/reviews';
import { limits } from '@city-market/core/limits';
import { pointsRules } from '@city-market/core/points';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { number, object } from 'yup';
import { EarnHint } from '@/components/points/earn-hint';
import { usePointsText } from '@/components/points/use-points-text';
import { FormText } from '@/components/ui/form/fields';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { useRules } from '@/components/ui/form/rules';
import { useForm } from '@/components/ui/form/use-form';
import { useFormField } from '@/components/ui/form/use-form-field';
import { StarInput } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useSaveReview } from '@/hooks/reviews';
import { commonMessages } from '@/i18n/messages/common';
import { reviewMessages } from '@/i18n/messages/reviews';
import { useMessages } from '@/i18n/use-messages';
import { BoughtItem, type Bought } from './bought-item';

export interface ReviewTask {
  item: Bought;
  /** The review to edit. */
  review?: OwnReview;
  /** Whether writing one earns points. */
  pays?: boolean;
}

function RatingField(): ReactNode {
  const t = useMessages(reviewMessages);
  const { value, error, setValue } = useFormField<0 | 1 | 2 | 3 | 4 | 5>('rating');
  return (
    <View>
      <StarInput value={value} onChange={(stars) => setValue(stars as typeof value)} />
      <Text
        variant="label"
        bold
        tone={error ? 'danger' : 'muted'}
        align="center"
        aria-live="polite"
      >
        {error ?? t(`rating_${value}`)}
      </Text>
    </View>
  );
}

export function ReviewSheet({
  item,
  review,
  pays,
  onClose,
}: ReviewTask & { onClose: () => void }): ReactNode {
  const t = useMessages(reviewMessages);
  const common = useMessages(commonMessages);
  const pointsText = usePointsText();
  const rules = useRules();
  const save = useSaveReview();

  function thanks({ points }: OwnReview): string {
    if (review) return common('saved');
    return points > 0 ? t('postedWithPoints', { points: pointsText(points) }) : t('posted');
  }

  const form = useForm({
    initialValues: { rating: review?.rating ?? 0, text: review?.text ?? '' },
    schema: object({
      rating: number().min(1, t('ratingRequired')),
      text: rules.text({ max: limits.reviewLength, optional: true }),
    }),
    onSubmit: (values) =>
      save.mutateAsync({ ...values, orderItemId: item.orderItemId, reviewId: review?.id }),
    onDone: (saved) => {
      onClose();
      toast.success(thanks(saved));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(review ? 'edit' : 'write')}
      action={review ? common('save') : t('post')}
      onClose={onClose}
    >
      <BoughtItem item={item} />
      <RatingField />
      <FormText
        multiline
        optional
        name="text"
        label={t('text')}
        placeholder={t('textPlaceholder')}
        hint={t('textHint', { length: form.values.text.length, limit: limits.reviewLength })}
      />
      {pays && <EarnHint points={pointsRules.perReview} />}
    </FormSheet>
  );
}
