import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Reads a one-part message, which nodemailer sends in base64 when it is mostly Arabic. */
function bodyOf(raw: string) {
  const [head = '', ...rest] = raw.split('\r\n\r\n');
  const body = rest.join('\r\n\r\n');
  return /encoding: base64/i.test(head) ? Buffer.from(body, 'base64').toString() : body;
}

/** A mail server and a stand-in for Kannel on loopback, which keep what they are sent. */
export class Gateways {
  readonly sent: { to: string; text: string; query?: Record<string, string> }[] = [];
  /** Recipients whose messages are turned down, in words that quote them. */
  readonly refused = new Set<string>();
  /** Kannel's answers wait for this. */
  pause: Promise<unknown> = Promise.resolve();

  private readonly smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'mail-password' ? done(null, { user: username }) : done(new Error('Denied')),
    onRcptTo: ({ address }, _session, done) =>
      done(this.refused.has(address) ? new Error(`No mailbox ${address}`) : undefined),
    onData: (stream, { envelope }, done) =>
      void readText(stream).then((raw) => {
        this.sent.push({ to: String(envelope.rcptTo[0]?.address), text: bodyOf(raw) });
        done();
      }),
  });

  private readonly kannel = createServer((request, response) => {
    const query = Object.fromEntries(new URL(String(request.url), 'http://kannel').searchParams);
    const { to = '', text = '', password } = query;
    if (password !== 'sms-password' || this.refused.has(to)) {
      return void response.writeHead(403).end(`Not routable: ${to}`);
    }
    this.sent.push({ to, text, query });
    void this.pause.then(() => response.writeHead(202).end('0: Accepted for delivery'));
  });

  async start() {
    const servers = [this.smtp.listen(0, '127.0.0.1'), this.kannel.listen(0, '127.0.0.1')];
    await Promise.all(servers.map((server) => once(server, 'listening')));
  }

  stop() {
    this.smtp.close();
    this.kannel.close();
  }

  get smtpSettings() {
    const { port } = this.smtp.server.address() as AddressInfo;
    return {
      SMTP_URL: `smtp://market:mail-password@127.0.0.1:${port}`,
      SMTP_FROM: 'City Market <codes@example.com>',
    };
  }

  get kannelSettings() {
    const { port } = this.kannel.address() as AddressInfo;
    return {
      KANNEL_URL: `http://127.0.0.1:${port}/cgi-bin/sendsms`,
      KANNEL_USERNAME: 'market',
      KANNEL_PASSWORD: 'sms-password',
      KANNEL_FROM: 'CityMarket',
    };
  }

  sentTo(address: string) {
    return this.sent.filter(({ to }) => to === address);
  }

  lastCode(address: string) {
    return /\d{6}/.exec(this.sentTo(address).at(-1)?.text ?? '')?.[0] ?? '';
  }
}
