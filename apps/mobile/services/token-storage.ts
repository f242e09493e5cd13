import * as SecureStore from 'expo-secure-store';

const key = 'session-token';

// A courier's phone shares its position while locked, and needs the token to do so.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(key, options);
}

export function writeToken(token: string | null): Promise<void> {
  return token === null
    ? SecureStore.deleteItemAsync(key, options)
    : SecureStore.setItemAsync(key, token, options);
}
