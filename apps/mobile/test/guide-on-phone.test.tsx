import { cityDate, shiftDate } from '@city-guide/contract/guide/city-time';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform, RefreshControl } from 'react-native';
import { Provider } from 'react-redux';

import { backend } from '@/lib/api/backend';
import { store } from '@/lib/store';
import { DirectoryView } from '@/pages/directory';
import '@/pages/organisation/services/organisation.service';
import { ProgrammeView } from '@/pages/programme';
import { FrontPageView } from '@/pages/front-page';
import { useCityRefresh } from '@/pages/shell/business/useCityRefresh';
import { StoryView } from '@/pages/story';

import './live-server';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-router', () => {
  const { useState } = require('react');
  const router = {};
  function useRoute() {
    const [params, setParams] = useState({ id: 'sample-story-0' });
    Object.assign(router, { setParams });
    return { params };
  }
  return { router, useRoute, useIsFocused: () => true };
});
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true), openSettings: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const PATIENTLY = { timeout: 30_000 };
const find = (text) => screen.findByText(text, {}, PATIENTLY);

function WithCity({ children }) {
  useCityRefresh();
  return children;
}

const open = (view) =>
  render(
    <Provider store={store}>
      <WithCity>{view}</WithCity>
    </Provider>,
  );

test('Home shows the weather, the events and the news', async () => {
  open(<FrontPageView />);
  await find(/High \d+° · Low \d+°/);
  expect(screen.getByText('The Far Side of Saturn')).toBeTruthy();
  expect(screen.getByText(/Night trams/)).toBeTruthy();
});

test('a story runs no scripts, and its links leave for the browser', async () => {
  open(<StoryView />);
  await find(/Night trams/);
  const { javaScriptEnabled, source, onShouldStartLoadWithRequest } =
    screen.UNSAFE_getByType('WebView').props;
  expect(javaScriptEnabled).toBe(false);
  expect(source.html).toMatch(/tram\.jpg.*every 20 minutes/);
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://news.example/' })).toBe(false);
  expect(openURL.mock.calls).toEqual([['https://news.example/']]);
});

test("the system's date picker chooses the day", async () => {
  open(<ProgrammeView />);
  await find('Beacon Cinema');
  fireEvent.press(screen.getByLabelText('Choose a date'));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  act(() => picker.onValueChange({}, new Date(shiftDate(cityDate(new Date(), 'Europe/Dublin'), 30))));
  await find('The Coast in Colour');
  await waitFor(() => expect(screen.queryByText('Beacon Cinema')).toBeNull(), PATIENTLY);
});

test("a refused location offers the phone's settings", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  open(<DirectoryView />);
  await find('Anchor Café');
  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(await find('Open settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('pulling the list takes a fresh position, and asks for no permission again', async () => {
  async function standBy(id) {
    const { lat, lon } = await store
      .dispatch(backend.endpoints.organisation.initiate(`sample-${id}`))
      .unwrap();
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: lat + 0.0005, longitude: lon },
    });
  }
  const expectNearest = (place) =>
    waitFor(() => expect(screen.getAllByRole('link')[0]).toHaveTextContent(place), PATIENTLY);

  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  await standBy('westend-garage');
  open(<DirectoryView />);
  await find('Anchor Café');
  fireEvent.press(screen.getByRole('switch'));
  await expectNearest(/West End Garage.*56 m/);

  await standBy('lido');
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await expectNearest(/Lido.*56 m/);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([true, false])("with a Maps key: %s, the map is Google's only then", async (hasKey) => {
  Constants.expoConfig.extra.hasMapsKey = { [Platform.OS]: hasKey };
  open(<DirectoryView />);
  await find('Anchor Café');
  fireEvent.press(screen.getByText('Map'));
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(hasKey ? 1 : 0);
  if (!hasKey) return;
  expect(screen.UNSAFE_getByType('MapView').props.userInterfaceStyle).toBe('light');
  const marker = await waitFor(
    () => screen.UNSAFE_getByProps({ accessibilityLabel: 'Anchor Café' }),
    PATIENTLY,
  );
  fireEvent.press(marker);
  expect(screen.getByRole('link', { name: /Anchor Café/ })).toBeTruthy();
});
