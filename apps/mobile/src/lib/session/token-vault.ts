import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
// The iOS keychain outlives a reinstall and the app's own storage does not, so a token counts only with this mark.
const MARK = 'has-session';

export const readVault = async () =>
  (await AsyncStorage.getItem(MARK)) ? SecureStore.getItemAsync(KEY) : null;

export async function writeVault(token: string | null) {
  await Promise.all(
    token
      ? [SecureStore.setItemAsync(KEY, token), AsyncStorage.setItem(MARK, 'yes')]
      : [SecureStore.deleteItemAsync(KEY), AsyncStorage.removeItem(MARK)],
  );
}
