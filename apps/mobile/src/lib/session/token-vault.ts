import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// The iOS keychain outlives a reinstall and the app's own storage does not, so a secret counts only with its mark.
const MARKS = {
  'session-token': 'has-session',
  'retired-tokens': 'has-retired-tokens',
  'sign-in-request': 'has-sign-in-request',
};

type Secret = keyof typeof MARKS;

// One member's sign-out may be followed at once by another's sign-in, and the two must not change places.
let lastWrite: Promise<unknown> = Promise.resolve();

export async function readVault(name: Secret = 'session-token') {
  await Promise.allSettled([lastWrite]);
  return (await AsyncStorage.getItem(MARKS[name])) ? SecureStore.getItemAsync(name) : null;
}

export async function writeVault(value: string | null, name: Secret = 'session-token') {
  const write = () =>
    Promise.all(
      value
        ? [SecureStore.setItemAsync(name, value), AsyncStorage.setItem(MARKS[name], 'yes')]
        : [SecureStore.deleteItemAsync(name), AsyncStorage.removeItem(MARKS[name])],
    );
  await (lastWrite = lastWrite.then(write, write));
}
