import type { Message } from './messenger';

export interface KannelSettings {
  /** Such as `http://127.0.0.1:13013/cgi-bin/sendsms`. */
  url: string;
  username: string;
  password: string;
  from: string;
}

const timeoutMs = 10_000;
const beyondAscii = /[^\x20-\x7e\n]/;

export function kannelSender({
  url,
  ...account
}: KannelSettings): (message: Message) => Promise<void> {
  return async ({ to, text }) => {
    const encoding = beyondAscii.test(text) ? { coding: '2', charset: 'utf8' } : {};
    const address = new URL(url);
    for (const [name, value] of Object.entries({ ...account, to, text, ...encoding })) {
      address.searchParams.set(name, value);
    }
    const response = await fetch(address, { signal: AbortSignal.timeout(timeoutMs) });
    const acceptedOrQueued = /^[03]:/.test(await response.text());
    if (response.status !== 202 || !acceptedOrQueued) {
      throw new Error(`The SMS gateway did not take the message (${response.status})`);
    }
  };
}
