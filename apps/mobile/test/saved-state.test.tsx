import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

import { writeVault } from '@/lib/session/token-vault';

import savedState from './fixtures/saved-state-0.1.0.json';

// What release 0.1.0 left on a device. Later releases must open it whole.
axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
// The stand-ins store at once, and the app reads its storage as it loads.
void AsyncStorage.multiSet(Object.entries(savedState));
void writeVault('a-token');
const app = require('./open-app');

test('a draft opens as it was left, with no network', async () => {
  await app.openApp('/my-ads?tab=drafts');
  fireEvent.press(await screen.findByText('Continue', {}, app.PATIENCE));
  expect((await screen.findByLabelText('Year', {}, app.PATIENCE)).props.value).toBe('1940');
  expect(screen.getByLabelText('Mileage').props.value).toBe('640,000');
  expect(screen.getByLabelText('Description').props.value).toBe('Half typed');
});

test('a list that was seen is readable with no network', async () => {
  await app.openApp('/classifieds?q=sofa');
  expect(screen.getByText('Green corner sofa')).toBeTruthy();
  expect(screen.getByText('€250')).toBeTruthy();
  expect(await screen.findByText('Offline — showing saved data', {}, app.PATIENCE)).toBeTruthy();
});

test('every saved reply still has its endpoint', async () => {
  await app.openApp('/classifieds');
  const queries = JSON.parse(JSON.parse(savedState['persist:cache']).queries);
  const { endpoints } = require('@/lib/api/backend').backend;
  expect(Object.values(queries).filter(({ endpointName }) => !endpoints[endpointName])).toEqual([]);
});
