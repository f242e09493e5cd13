import type { Product } from '@city-market/core/api/catalogue';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useSignIn } from '@/components/auth/use-sign-in';
import { IconButton } from '@/components/ui/icon-button';
import { toast } from '@/components/ui/toast';
import { setFavourite, useIsFavourite } from '@/hooks/favourites';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure } from '@/services/api-failure';

interface HeartProps {
  product: Pick<Product, 'id' | 'title'>;
  size?: 'sm' | 'md';
  className?: string;
}

export function Heart({ product, size = 'sm', className }: HeartProps): ReactNode {
  const t = useMessages(productMessages);
  const favourite = useIsFavourite(product.id);
  const signIn = useSignIn();
  const toggle = (): void => {
    void impactAsync(ImpactFeedbackStyle.Light);
    setFavourite(product.id, !favourite).catch((error: unknown) =>
      toast.error(t('favouriteFailed', { reason: describeFailure(error) })),
    );
  };
  return (
    <IconButton
      icon={favourite ? 'heart' : 'heart-outline'}
      tone={favourite ? 'danger' : 'ink'}
      variant="card"
      size={size}
      label={t('favourite', { title: product.title })}
      selected={favourite}
      onPress={() => signIn(toggle)}
      className={className}
    />
  );
}
