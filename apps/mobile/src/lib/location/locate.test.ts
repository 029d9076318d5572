import * as Location from 'expo-location';

import { locate } from './locate';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const fixAfter = (delay) =>
  Location.getCurrentPositionAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, delay, { coords: { latitude: 53, longitude: -6 } })),
  );

test.each([
  [9900, { lat: 53, lon: -6 }],
  [10_100, 'unavailable'],
])('a fix after %d ms gives %j', async (delay, expected) => {
  fixAfter(delay);
  const fix = locate();
  await jest.runAllTimersAsync();
  expect(await fix).toEqual(expected);
});

test('location switched off is unavailable, not refused', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await locate()).toBe('unavailable');
});

test.each([true, false])('a refusal, with canAskAgain %s, asks for no position', async (canAskAgain) => {
  jest.clearAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: false,
    canAskAgain,
  });
  expect(await locate()).toBe('refused');
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a look that the member did not ask for shows no prompt', async () => {
  jest.clearAllMocks();
  expect(await locate({ mayAsk: false })).toBe('refused');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
