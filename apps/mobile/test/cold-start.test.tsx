import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Modal } from 'react-native';

import { sessionEnded } from '@/lib/session/slice';
import { store } from '@/lib/store';

import { openApp, PATIENCE } from './open-app';

const { member, addresses } = JSON.parse(process.env.DEMO_CONTENT);

const mockExchange = jest.fn(async () => ({ accessToken: member.token }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: (request) => mockExchange(request),
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  // The app is ended before the browser answers.
  openAuthSessionAsync: jest.fn(() => new Promise(() => {})),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (_, text) => require('node:crypto').hash('sha256', text, 'base64'),
}));

beforeEach(() => void store.dispatch(sessionEnded('signed-out')));

test('Back from a link that started the app leads to Home', async () => {
  await openApp(addresses['/ads/[id]']);
  expect(router.canGoBack()).toBe(true);
  act(() => router.back());
  expect(await screen.findByRole('tab', { name: /Home/, selected: true }, PATIENCE)).toBeTruthy();
});

test('a sheet leaves the orientation to the app', async () => {
  await openApp(addresses['/ads/[id]']);
  fireEvent.press(screen.getByText('Call seller'));
  const sheet = await waitFor(() => screen.UNSAFE_getByType(Modal), PATIENCE);
  expect(sheet.props.supportedOrientations).toEqual(['portrait']);
});

test('only a swipe from the edge leaves a screen, and none leaves the ad form', async () => {
  await openApp('/post');
  const screens = screen.UNSAFE_root.findAll(
    (node) => node.type === 'RNSScreen' && 'stackAnimation' in node.props,
  );
  expect(screens.map(({ props }) => [String(props.fullScreenSwipeEnabled), props.gestureEnabled])).toEqual([
    // Android has no such swipe.
    ['false', process.env.EXPO_OS === 'ios'],
    ['false', false],
  ]);
});

test('a sign-in finishes although the app was ended behind the browser', async () => {
  await openApp('/sign-in');
  const button = await screen.findByRole('button', { name: /create an account/, disabled: false }, PATIENCE);
  fireEvent.press(button);
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled(), PATIENCE);
  const asked = new URL(openAuthSessionAsync.mock.calls[0][0]).searchParams;
  screen.unmount();

  await openApp('/auth/callback?code=forged&state=of-a-stranger');
  await screen.findByText(/^Signing in didn’t finish/, {}, PATIENCE);
  expect(mockExchange).not.toHaveBeenCalled();
  screen.unmount();

  await openApp(`/auth/callback?code=the-code&state=${asked.get('state')}`);
  await screen.findByText('You’re signed in.', {}, PATIENCE);
  const [[{ code, extraParams }]] = mockExchange.mock.calls;
  expect(code).toBe('the-code');
  expect(require('node:crypto').hash('sha256', extraParams.code_verifier, 'base64url')).toBe(
    asked.get('code_challenge'),
  );
  expect(store.getState().session.token).toBe(member.token);
});
