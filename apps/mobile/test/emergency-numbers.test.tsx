import { act, render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Provider } from 'react-redux';

import { store } from '@/lib/store';
import { valueKept } from '@/lib/store/kept';
import { EmergencyView } from '@/pages/emergency';

import { ownNumbersFile } from '../scripts/emergency-numbers.cjs';

jest.mock('axios', () => ({ create: () => ({ request: () => new Promise(() => {}) }) }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const keep = (name, value) => act(() => void store.dispatch(valueKept({ scope: 'device', name, value })));
const open = () =>
  render(
    <Provider store={store}>
      <EmergencyView />
    </Provider>,
  );

test("with no answer from the server: the bundled numbers, never the sample's in a real city, then a later feed's", () => {
  open();
  expect(screen.getByText('Gas leaks')).toBeTruthy();

  keep('city', { isSample: false });
  expect(screen.queryByText('Gas leaks')).toBeNull();

  keep('emergency-numbers', {
    numbers: [{ id: '1', service: 'Coast guard', phone: '999', note: '' }],
    takenAt: 1,
  });
  expect(screen.getByText('Coast guard')).toBeTruthy();
});

test("a real city's build fails until the numbers of its own server are bundled", () => {
  const folder = mkdtempSync(join(tmpdir(), 'city-guide-numbers-'));
  const file = join(folder, 'numbers.json');
  const server = process.env.EXPO_PUBLIC_API_URL;
  expect(ownNumbersFile({}, file)).toBeUndefined();
  expect(() => ownNumbersFile({ CITY_NAME: 'Cork' }, file)).toThrow('its own emergency numbers');

  // In a process of its own, since Expo's preset replaces `fetch`.
  const take = 'require("./scripts/emergency-numbers.cjs").takeNumbers(...process.argv.slice(1))';
  execFileSync(process.execPath, ['-e', take, server, file], { cwd: join(__dirname, '..') });
  expect(JSON.parse(readFileSync(file, 'utf8')).bundledNumbers.numbers).toHaveLength(5);
  expect(ownNumbersFile({ EXPO_PUBLIC_API_URL: server }, file)).toBe(file);
  expect(() => ownNumbersFile({ EXPO_PUBLIC_API_URL: server, CITY_NAME: 'Cork' }, file)).toThrow();
  expect(() => ownNumbersFile({ EXPO_PUBLIC_API_URL: 'https://other.example' }, file)).toThrow();
  rmSync(folder, { recursive: true });
});
