import AsyncStorage from '@react-native-async-storage/async-storage';

import { readVault, writeVault } from './token-vault';

test('the token is kept out of plain storage, and does not outlive a reinstall', async () => {
  await writeVault('a-token');
  expect(await readVault()).toBe('a-token');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'a-token',
  );

  await AsyncStorage.clear();
  expect(await readVault()).toBeNull();
});
