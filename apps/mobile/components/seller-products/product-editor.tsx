import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WhenLoaded } from '@/components/business/when-loaded';
import { useBusiness } from '@/hooks/business';
import { useOwnProduct } from '@/hooks/seller-products';
import { sellerProductMessages } from '@/i18n/messages/seller-products';
import { useMessages } from '@/i18n/use-messages';
import { ProductForm } from './product-form';

function NewProduct(): ReactNode {
  const t = useMessages(sellerProductMessages);
  return (
    <WhenLoaded title={t('addProduct')} query={useBusiness()}>
      {(business) => <ProductForm business={business} />}
    </WhenLoaded>
  );
}

function ListedProduct({ id }: { id: string }): ReactNode {
  const title = useMessages(sellerProductMessages)('editProduct');
  const productQuery = useOwnProduct(id);
  return (
    <WhenLoaded title={title} query={useBusiness()}>
      {(business) => (
        <WhenLoaded title={title} query={productQuery}>
          {(product) => <ProductForm business={business} product={product} />}
        </WhenLoaded>
      )}
    </WhenLoaded>
  );
}

export function ProductEditor(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <NewProduct /> : <ListedProduct id={id} />;
}
