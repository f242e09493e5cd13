import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Checkout } from '@/components/checkout/checkout';
import { reservationIn, type CheckoutParams } from '@/services/checkout-link';

export default function CheckoutScreen(): ReactElement {
  return <Checkout reservation={reservationIn(useLocalSearchParams<CheckoutParams>())} />;
}
