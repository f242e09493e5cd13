import { useEffect } from 'react';
import { showHostedPage } from '@/services/card-payment';
import type { HostedPageProps } from './hosted-page';

/** A browser leaves for the provider's page, which sends it back to the payment screen. */
export function HostedPage({ url }: HostedPageProps): null {
  useEffect(() => {
    // Back must find the payment screen in the history, and the router writes it there a moment later.
    const leaving = setTimeout(() => {
      showHostedPage(null);
      window.location.assign(url);
    }, 100);
    return () => clearTimeout(leaving);
  }, [url]);
  return null;
}
