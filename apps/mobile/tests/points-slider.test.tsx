import { priceBasket, type Basket } from '@city-market/core/pricing';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { PointsSlider } from '@/components/points/points-slider';
import { renderInApp } from './support/render';

function basketOf(subtotals: number[], pointsBalance: number): Basket {
  const terms = { deliveryFeeMinor: 0, freeDeliveryFromMinor: null, acceptsTransfer: true };
  const groups = subtotals.map((subtotalMinor) => ({ ...terms, subtotalMinor }));
  const rest = { walletBalanceMinor: 0, cardOffered: true };
  return { ...rest, country: 'JO', kind: 'goods', groups, pointsBalance };
}

function Checkout({ basket }: { basket: Basket }) {
  const [points, setPoints] = useState(0);
  const { totalMinor } = priceBasket(basket, { paymentMethod: null, points });
  return (
    <PointsSlider
      basket={basket}
      sellerNames={['First shop', 'Second shop']}
      value={points}
      onChange={setPoints}
      totalMinor={totalMinor}
    />
  );
}

const show = (subtotals: number[], balance: number) =>
  renderInApp(<Checkout basket={basketOf(subtotals, balance)} />, { language: 'en' });
const field = () => screen.getByLabelText('Points to use');

function dragToTheEnd() {
  const slider = screen.getByLabelText('Points slider');
  fireEvent(slider, 'valueChange', slider.props.maximumValue);
}

test('the end of the track is the exact maximum, also between strides', async () => {
  await show([19_999], 5_000);
  dragToTheEnd();
  expect(field()).toHaveDisplayValue('999');
  expect(screen.getByText('9.990 JOD')).toBeOnTheScreen();
  expect(screen.getByText('10.009 JOD')).toBeOnTheScreen();
  expect(screen.getByText(/Up to 999 points here/)).toBeOnTheScreen();
});

test('a balance of millions still makes a short track', async () => {
  await show([900_000_000], 3_456_789);
  expect(screen.getByLabelText('Points slider').props.maximumValue).toBeLessThanOrEqual(100);
  dragToTheEnd();
  expect(field()).toHaveDisplayValue('3456789');
  expect(screen.getByText('You can use your whole balance on this order.')).toBeOnTheScreen();
});

test('typed Arabic digits are shared between the orders', async () => {
  await show([30_000, 10_000], 5_000);
  fireEvent.changeText(field(), '٤٠٠');
  expect(screen.getByText('300 points')).toBeOnTheScreen();
  expect(screen.getByText('100 points')).toBeOnTheScreen();
  expect(screen.getByText('36.000 JOD')).toBeOnTheScreen();
});

test('too many points, or a fraction, is named and never spent', async () => {
  await show([20_000], 5_000);
  fireEvent.changeText(field(), '1500');
  expect(screen.getByText('The most you can use is 1,000')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'None' }));
  fireEvent.changeText(field(), '2.5');
  expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();
  expect(screen.getByText('20.000 JOD')).toBeOnTheScreen();
});
