import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from '../setup-error';

export interface ListenAddress {
  host: string;
  port: number;
}

/** Fails with one clear line before any slow start-up work, if the address cannot be used. */
export async function checkAddressIsFree({ host, port }: ListenAddress): Promise<void> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the other program or choose another port.`
        : `Cannot listen on ${host}:${port} (${code}). Check the host and the port.`,
    );
  }
  await once(probe.close(), 'close');
}
