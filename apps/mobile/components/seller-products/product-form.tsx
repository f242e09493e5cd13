import type { Product } from '@city-market/core/api/catalogue';
import type { Business } from '@city-market/core/api/sellers';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { onlyChanged } from '@/components/ui/form/changes';
import { Form, FormError, SubmitButton } from '@/components/ui/form/form';
import { useRules } from '@/components/ui/form/rules';
import { useForm } from '@/components/ui/form/use-form';
import { goBack } from '@/components/ui/go-back';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import { FormPhotos } from '@/components/uploads/form-photos';
import { createProduct, deleteProduct, updateProduct } from '@/hooks/seller-products';
import { commonMessages } from '@/i18n/messages/common';
import { sellerProductMessages } from '@/i18n/messages/seller-products';
import { useMessages } from '@/i18n/use-messages';
import { DetailsSection, PriceSection, ShelfSection } from './product-sections';
import { blankProduct, fieldsOf, productSchema, valuesOf } from './product-values';

const catalogue = '/seller/products';

export function ProductForm({
  business,
  product,
}: {
  business: Business;
  product?: Product;
}): ReactNode {
  const t = useMessages(sellerProductMessages);
  const common = useMessages(commonMessages);
  const { country } = business;
  // Stock moves while the form is open, so "touched" is judged against what it opened with.
  const [opening] = useState(() => (product ? valuesOf(product) : blankProduct(business.category)));
  const form = useForm({
    initialValues: opening,
    schema: productSchema(useRules(), country),
    onSubmit: (values) => {
      const fields = fieldsOf(values, country);
      return product
        ? updateProduct(product.id, onlyChanged(fields, values, opening))
        : createProduct(fields);
    },
    onDone: () => {
      toast.success(product ? common('saved') : t('published'));
      goBack(catalogue);
    },
  });
  const removal = useMutation({
    mutationFn: deleteProduct,
    onError: toast.failure,
    onSuccess: () => {
      toast.success(t('deleted'));
      goBack(catalogue);
    },
  });

  async function remove(id: string): Promise<void> {
    const question = {
      title: t('deleteTitle'),
      message: t('deleteHint'),
      action: common('delete'),
    };
    if (await confirm({ ...question, destructive: true })) removal.mutate(id);
  }

  const footer = (
    <>
      <FormError />
      <SubmitButton label={product ? common('save') : t('publish')} />
    </>
  );
  return (
    <Form form={form} guard={removal.isIdle || removal.isError}>
      <Screen form title={t(product ? 'editProduct' : 'addProduct')} footer={footer}>
        <Card>
          <FormPhotos name="photos" hint={t('photosHint')} />
        </Card>
        <DetailsSection />
        <PriceSection country={country} />
        <ShelfSection />
        {product && (
          <Button
            variant="dangerOutline"
            icon="trash-outline"
            label={t('deleteProduct')}
            loading={removal.isPending}
            onPress={() => void remove(product.id)}
          />
        )}
      </Screen>
    </Form>
  );
}
