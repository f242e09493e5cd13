import { describe, expect, it } from 'vitest';
import { days, refusalOf, type Shopper } from '../support/loyalty';
import { useMarket } from './market';

const { market } = useMarket();

async function received(shopper: Shopper, productId?: string) {
  const order = await shopper.buy(900, { productId });
  await market.deliver(order);
  return {
    order,
    orderItemId: String(order.items[0]?.id),
    productId: String(order.items[0]?.productId),
  };
}

const write = (shopper: Shopper, orderItemId: string, rating = 5, text = 'Good') =>
  shopper.call('POST /reviews', { body: { orderItemId, rating, text } });
const remove = (shopper: Shopper, id: string) =>
  shopper.call('DELETE /reviews/:id', { params: { id } });
const balanceOf = async (shopper: Shopper) => (await shopper.points()).balance;

describe('writing a review', () => {
  it('acceptance check 8: pays 10 points, is listed, and cannot be written twice', async () => {
    const shopper = await market.shopper();
    const { orderItemId } = await received(shopper);
    expect((await shopper.call('GET /reviews/invites')).items).toMatchObject([{ orderItemId }]);
    const review = await write(shopper, orderItemId, 4, '  <b>ممتاز</b> ');
    expect(review).toMatchObject({ rating: 4, text: '<b>ممتاز</b>', points: 10, editedAt: null });

    expect(await refusalOf(write(shopper, orderItemId))).toBe('409 already_reviewed');
    expect(await shopper.points()).toMatchObject({
      balance: 10,
      items: [{ delta: 10, reason: 'review', reviewId: review.id }],
    });
    expect((await shopper.call('GET /reviews')).items).toMatchObject([review]);
    expect((await shopper.call('GET /reviews/invites')).items).toEqual([]);
  });

  it('needs a delivered order of your own', async () => {
    const [shopper, stranger] = [await market.shopper(), await market.shopper()];
    const waiting = await shopper.buy(900);
    expect(await refusalOf(write(shopper, String(waiting.items[0]?.id)))).toBe(
      '409 not_reviewable',
    );

    const { orderItemId, order } = await received(shopper);
    expect(await refusalOf(write(stranger, orderItemId))).toBe('404 not_found');
    expect(
      (await stranger.call('GET /reviews/invites', { query: { orderId: order.id } })).items,
    ).toEqual([]);
    const { id } = await write(shopper, orderItemId);
    expect(await refusalOf(remove(stranger, id))).toBe('404 not_found');
    const edit = stranger.call('PATCH /reviews/:id', { params: { id }, body: { rating: 1 } });
    expect(await refusalOf(edit)).toBe('404 not_found');
    expect((await stranger.call('GET /reviews', { query: { id } })).items).toEqual([]);
  });

  it('takes 1 to 5 stars and up to 1,000 characters', async () => {
    const shopper = await market.shopper();
    const { orderItemId } = await received(shopper);
    for (const rating of [0, 6, 4.5]) {
      expect(await refusalOf(write(shopper, orderItemId, rating))).toBe('400 invalid_input');
    }
    expect(await refusalOf(write(shopper, orderItemId, 5, 'ب'.repeat(1_001)))).toBe(
      '400 invalid_input',
    );
    expect((await write(shopper, orderItemId, 1, 'ب'.repeat(1_000))).text).toHaveLength(1_000);
  });

  it('pays in the order’s country, wherever the shopper is now', async () => {
    const shopper = await market.shopper();
    const { orderItemId } = await received(shopper);
    await shopper.call('PATCH /me', { body: { country: 'EG' } });
    await write(shopper, orderItemId);
    const otherCountries = [{ country: 'JO', balance: 10 }];
    expect(await shopper.points()).toMatchObject({ balance: 0, overview: { otherCountries } });
  });
});

describe('editing and deleting', () => {
  it('pays nothing for an edit, and changes only what was sent', async () => {
    const shopper = await market.shopper();
    const { id } = await write(shopper, (await received(shopper)).orderItemId, 5, 'Kept');
    const edited = await shopper.call('PATCH /reviews/:id', {
      params: { id },
      body: { rating: 2 },
    });
    expect(edited).toMatchObject({ rating: 2, text: 'Kept', editedAt: expect.any(String) });
    expect(await balanceOf(shopper)).toBe(10);
  });

  it('takes the points back within 30 days, and pays nothing for writing again', async () => {
    const shopper = await market.shopper();
    const { orderItemId } = await received(shopper);
    const first = await write(shopper, orderItemId);
    await market.wait(days(30) - 600);
    expect((await remove(shopper, first.id)).pointsReversed).toBe(10);
    expect(await refusalOf(remove(shopper, first.id))).toBe('404 not_found');
    expect((await shopper.call('GET /reviews/invites')).items).toEqual([]);

    const second = await write(shopper, orderItemId);
    expect(second.points).toBe(0);
    await remove(shopper, second.id);
    expect(await shopper.points()).toMatchObject({
      balance: 0,
      owed: 0,
      items: [{ delta: -10, reason: 'reversal' }, { delta: 10 }],
    });
  });

  it('leaves the points after 30 days, also when a later review is deleted at once', async () => {
    const shopper = await market.shopper();
    const { orderItemId } = await received(shopper);
    const { id } = await write(shopper, orderItemId);
    await market.wait(days(30) + 600);
    await shopper.call('PATCH /reviews/:id', { params: { id }, body: { text: 'Fresh words' } });
    expect((await remove(shopper, id)).pointsReversed).toBe(0);
    await remove(shopper, (await write(shopper, orderItemId)).id);
    expect(await balanceOf(shopper)).toBe(10);
  });
});

describe('ratings', () => {
  it('keeps the product, the seller and the distribution right through every change', async () => {
    const [ali, mona] = [
      await market.shopper({ country: 'DZ' }),
      await market.shopper({ country: 'DZ' }),
    ];
    await ali.call('PATCH /me', { body: { name: 'Ali Benali' } });
    const first = await received(ali);
    const second = await received(mona, first.productId);
    const other = await received(mona);
    const params = { id: first.productId };
    const figures = async () => {
      const product = await ali.call('GET /products/:id', { params });
      const seller = await ali.call('GET /sellers/:id', { params: { id: first.order.sellerId } });
      const { distribution } = await ali.call('GET /products/:id/reviews', { params });
      return [product.rating, product.ratingCount, seller.rating, seller.ratingCount, distribution];
    };

    const alis = await write(ali, first.orderItemId, 5);
    const monas = await write(mona, second.orderItemId, 2);
    await write(mona, other.orderItemId, 2);
    expect(await figures()).toEqual([3.5, 2, 3, 3, [0, 1, 0, 0, 1]]);
    const fives = await mona.call('GET /products/:id/reviews', { params, query: { rating: 5 } });
    expect(fives.items).toMatchObject([{ id: alis.id, authorName: 'Ali' }]);

    await mona.call('PATCH /reviews/:id', { params: { id: monas.id }, body: { rating: 5 } });
    expect(await figures()).toEqual([5, 2, 4, 3, [0, 0, 0, 0, 2]]);
    await remove(ali, alis.id);
    expect(await figures()).toEqual([5, 1, 3.5, 2, [0, 0, 0, 0, 1]]);
    await remove(mona, monas.id);
    expect(await figures()).toEqual([0, 0, 2, 1, [0, 0, 0, 0, 0]]);
  });
});
