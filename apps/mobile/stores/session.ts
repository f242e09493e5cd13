import { create } from 'zustand';
import { readToken, writeToken } from '@/services/token-storage';

interface Session {
  /** False until the saved token has been read. */
  restored: boolean;
  token: string | null;
  /** The server ended the last session, rather than the person. */
  expired: boolean;
}

export const useSession = create<Session>(() => ({ restored: false, token: null, expired: false }));

/** Begins at import, so that a background task, which mounts no screen, has the session too. */
export const sessionRestored: Promise<void> = readToken()
  .catch(() => null)
  .then((token) => useSession.setState({ restored: true, token }));

export async function setSessionToken(token: string | null, expired = false): Promise<void> {
  useSession.setState({ token, expired });
  await writeToken(token);
}

export function useSignedIn(): boolean {
  return useSession((session) => session.token !== null);
}
