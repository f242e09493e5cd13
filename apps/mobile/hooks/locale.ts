import { countries, type CountryCode } from '@city-market/core/countries';
import { useEffect } from 'react';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { localeMessages } from '@/i18n/messages/locale';
import { useMessages } from '@/i18n/use-messages';
import { clearCart, useCartCount } from '@/stores/cart';
import { setCountry, useCountry, useLanguage } from '@/stores/preferences';
import { useSignedIn } from '@/stores/session';
import { useMe, useUpdateMe } from './me';
import { useOnline } from './online';

/** Keeps the account on the language this device shows, so that support answers in it. */
export function useLanguageOnAccount(): void {
  const language = useLanguage();
  const saved = useMe().data?.lang;
  const signedIn = useSignedIn();
  const reachable = useOnline() && signedIn;
  const { mutate } = useUpdateMe();
  useEffect(() => {
    if (reachable && saved !== undefined && saved !== language) mutate({ lang: language });
  }, [language, saved, reachable, mutate]);
}

/** Moves to another country. A cart cannot come along, so it asks before emptying one. */
export function useChangeCountry(): (country: CountryCode) => Promise<void> {
  const t = useMessages(localeMessages);
  const language = useLanguage();
  const current = useCountry();
  const signedIn = useSignedIn();
  const hasCart = useCartCount() > 0;
  const update = useUpdateMe();

  const mayEmptyCart = (country: CountryCode): Promise<boolean> =>
    confirm({
      icon: 'earth-outline',
      title: t('moveTitle', { country: countries[country].name[language] }),
      message: t('moveEmptiesCart'),
      action: t('moveAction'),
      destructive: true,
    });

  return async (country) => {
    if (country === current || (hasCart && !(await mayEmptyCart(country)))) return;
    if (signedIn) return update.mutate({ country }, { onError: toast.failure });
    setCountry(country);
    clearCart();
  };
}
