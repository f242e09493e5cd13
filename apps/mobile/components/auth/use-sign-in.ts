import { router, type Href } from 'expo-router';
import { useSignedIn } from '@/stores/session';

/** Set while the screen that asked for sign-in waits underneath it. */
let waiting: { action?: () => void } | undefined;

export function openSignIn(action?: () => void): void {
  waiting = { action };
  router.push('/sign-in');
}

export function abandonSignIn(): void {
  waiting = undefined;
}

/** A link may name any `next`, so only a path inside the app is followed. */
function ownPath(next: string | undefined): Href {
  return (next && /^\/(?![/\\]|sign-in)\S*$/.test(next) ? next : '/') as Href;
}

export function returnFromSignIn(next: string | undefined): void {
  const asker = waiting;
  waiting = undefined;
  if (!asker) return router.replace(ownPath(next));
  router.back();
  asker.action?.();
}

/** Runs an action at once for a signed-in user, and for a guest after sign-in, back on this screen. */
export function useSignIn(): (action?: () => void) => void {
  const signedIn = useSignedIn();
  return (action) => (signedIn ? action?.() : openSignIn(action));
}
