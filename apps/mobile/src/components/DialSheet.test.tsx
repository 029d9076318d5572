import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import * as Linking from 'expo-linking';

import { DialSheet } from './DialSheet';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn(async () => true) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function open(canCall, phone = '+353 87 123 4567') {
  Linking.canOpenURL.mockResolvedValue(canCall);
  const onClose = jest.fn();
  render(<DialSheet title="Seller" phone={phone} onClose={onClose} />);
  return onClose;
}

test.each([
  ['+353 87 123 4567', 'tel:+353871234567'],
  ['*100#', 'tel:*100%23'],
  ['224455000,12', 'tel:224455000,12'],
])('a phone dials %s', async (phone, address) => {
  const onClose = open(true, phone);
  fireEvent.press(screen.getByText(`Call ${phone}`));
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(Linking.openURL).toHaveBeenCalledWith(address);
});

test('a tablet offers only to copy', async () => {
  const onClose = open(false);
  await screen.findByText(/can’t place calls/);
  expect(screen.queryByText(/^Call /)).toBeNull();
  fireEvent.press(screen.getByText('Copy number'));
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(setStringAsync).toHaveBeenCalledWith('+353 87 123 4567');
});
