import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Provider } from 'react-redux';

import { serverUrl } from '@/lib/server-url';
import { sessionStarted } from '@/lib/session/slice';
import { store } from '@/lib/store';
import { CheckoutView } from '@/pages/checkout';
import { MoreView } from '@/pages/more';
import { NoticeSettingsView } from '@/pages/notice-settings';

import './live-server';

const mockParams = {};
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  useLocalSearchParams: () => mockParams,
  useRoute: () => ({ params: mockParams }),
  router: { setParams: (params) => Object.assign(mockParams, params) },
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));
jest.mock('@/lib/push/local-gateway', () => ({ pushGateway: { register: async () => false } }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const PATIENTLY = { timeout: 30_000 };
const find = (text) => screen.findByText(text, {}, PATIENTLY);
const open = (view) => render(<Provider store={store}>{view}</Provider>);

beforeAll(async () => {
  const { data } = await axios.post(serverUrl('/demo/members'), {});
  store.dispatch(sessionStarted({ token: data.token, startedAt: Date.now() }));
});

test("checkout opens the cinema in the in-app browser, and shows Paid only after the cinema's callback", async () => {
  const date = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  const { data } = await axios.get(serverUrl(`/api/v1/events?category=cinema&date=${date}`));
  mockParams.sessionId = data.items[0].sessions[0].id;
  open(<CheckoutView />);
  fireEvent.press(
    await screen.findByRole('button', { name: 'Continue to checkout', busy: false }, PATIENTLY),
  );
  await find('Pending');
  await waitFor(
    () => expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining('orderRef=')),
    PATIENTLY,
  );

  await axios.post(openBrowserAsync.mock.lastCall[0], 'outcome=paid');
  expect(await find('Paid')).toBeTruthy();
});

test("with notifications refused on the phone, a switch leads to the phone's settings", async () => {
  open(<NoticeSettingsView />);
  fireEvent.press(await find('Expiry'));
  await screen.findByRole('switch', { name: /Expiry/, checked: false }, PATIENTLY);
  fireEvent.press(screen.getByText('Expiry'));
  fireEvent.press(await find('Open settings'));
  expect(openSettings).toHaveBeenCalled();
});

test("More opens the terms on the server's own address, and deletes the account", async () => {
  open(<MoreView />);
  await find('Sample member');
  fireEvent.press(screen.getByText('Terms and privacy'));
  expect(openBrowserAsync).toHaveBeenLastCalledWith(`${process.env.EXPO_PUBLIC_API_URL}/terms`);

  fireEvent.press(screen.getByText('Delete account'));
  fireEvent.press(await find('Delete my account'));
  await find('You are browsing as a guest');
  expect(store.getState().session.token).toBeNull();
});
