import AsyncStorage from '@react-native-async-storage/async-storage';

const key = 'session-token';

export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

export function writeToken(token: string | null): Promise<void> {
  return token === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, token);
}
