import { createTransport } from 'nodemailer';
import type { Message } from './messenger';

/** `url` is nodemailer's connection URL: `smtps://` for TLS, `smtp://` for STARTTLS. */
export function smtpSender(url: string, from: string): (message: Message) => Promise<void> {
  const { hostname, searchParams } = new URL(url);
  const onThisMachine = ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
  const transport = createTransport({
    url,
    // Codes must not cross a network in the clear unless the URL says that they may.
    requireTLS: !onThisMachine && !searchParams.has('requireTLS'),
    // The defaults run to minutes, and someone is waiting at the sign-in screen.
    connectionTimeout: 5_000,
    greetingTimeout: 5_000,
    socketTimeout: 10_000,
  });
  return async ({ to, subject, text }) => {
    try {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    } catch (error) {
      // The mail server's own words often quote the address, which must stay out of the logs.
      throw new Error(
        `The mail server did not take the message (${(error as { code?: string }).code})`,
      );
    }
  };
}
