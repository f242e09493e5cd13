import type { ProductDetail } from '@city-market/core/api/catalogue';
import type { Seller } from '@city-market/core/api/sellers';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DealCarousel } from '@/components/home/deal-carousel';
import { ProductCard } from '@/components/products/product-card';
import { commonMessages } from '@/i18n/messages/common';
import { productDetailMessages } from '@/i18n/messages/product-detail';
import { productMessages } from '@/i18n/messages/products';
import { translator } from '@/i18n/translator';
import { clearCart, useCart } from '@/stores/cart';
import { openApp, renderInApp } from './support/render';
import { serve } from './support/server';

const seller: Seller = {
  id: 'shop',
  name: 'Zahran Tech',
  kind: 'store',
  category: 'electronics',
  description: '',
  logoPath: null,
  country: 'JO',
  currency: 'JOD',
  city: 'Amman',
  lat: 31.95,
  lng: 35.91,
  phone: null,
  status: 'verified',
  tier: 'gold',
  rating: 0,
  ratingCount: 0,
  deliveryFeeMinor: 0,
  freeDeliveryFromMinor: null,
  deliveryRadiusKm: null,
  deliveryMinutes: 45,
  paused: false,
  acceptsTransfer: false,
};

const phone: ProductDetail = {
  id: 'phone',
  sellerId: seller.id,
  seller,
  title: 'Nova A15',
  description: '',
  category: 'electronics',
  subcategory: 'phones',
  condition: 'used',
  priceMinor: 35_000,
  salePriceMinor: 28_000,
  effectivePriceMinor: 28_000,
  currency: 'JOD',
  stock: 2,
  photos: ['/api/photos/front..webp', '/api/photos/back..webp'],
  active: true,
  rating: 4.5,
  ratingCount: 2,
};

describe.each(['en', 'ar'] as const)('in %s', (language) => {
  const t = translator(productMessages, language);
  const detail = translator(productDetailMessages, language);

  test('a card shows the offer, and adds no more than is in stock', async () => {
    await renderInApp(<ProductCard product={phone} />, { language });
    act(clearCart);
    expect(screen.getByText(t('percentOff', { percent: 20 }))).toBeTruthy();
    expect(screen.getByText(t('onlyLeft', { count: 2 }))).toBeTruthy();
    expect(screen.getByLabelText(t('goldSeller'))).toBeTruthy();

    fireEvent.press(screen.getByLabelText(t('addNamed', { title: phone.title })));
    const more = translator(commonMessages, language)('increase', { label: phone.title });
    fireEvent.press(screen.getByLabelText(more));
    fireEvent.press(screen.getByLabelText(more));
    expect(useCart.getState().lines).toMatchObject([{ productId: phone.id, qty: 2 }]);
  });

  test('the deal carousel shows every deal', async () => {
    await renderInApp(<DealCarousel deals={[phone, { ...phone, title: 'Kettle' }]} />, {
      language,
    });
    expect(screen.getByText('Kettle')).toBeTruthy();
  });

  test('a deleted product says so and cannot be bought', async () => {
    serve({ 'GET /products/:id': { ...phone, active: false } });
    await openApp('/product/phone', { language });
    expect(screen.getByText(detail('noLongerSoldHint'))).toBeTruthy();
    expect(screen.queryByLabelText(detail('addToCart'))).toBeNull();
  });
});
