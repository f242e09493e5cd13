import type { User } from '@city-market/core/api/accounts';
import { adoptUser } from '@/hooks/me';
import { claimPersonalStores, erasePersonalStores } from '@/stores/personal';
import { setSessionToken } from '@/stores/session';
import { request } from './api';
import { dismissNotifications } from './notifications';

const signOutWaitMs = 2_000;

export async function signIn({ token, user }: { token: string; user: User }): Promise<void> {
  await claimPersonalStores(user.id);
  const saved = setSessionToken(token);
  adoptUser(user);
  await saved;
}

/** Removes the session, and everything that was its owner's, from this device. */
export async function forgetSession(): Promise<void> {
  await Promise.all([setSessionToken(null), erasePersonalStores(), dismissNotifications()]);
}

export async function signOut(): Promise<void> {
  // Handing a phone to someone else must not depend on the network.
  await Promise.race([
    request('POST /auth/sign-out').catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, signOutWaitMs)),
  ]);
  await forgetSession();
}
