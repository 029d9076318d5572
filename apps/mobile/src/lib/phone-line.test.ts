import { Linking, Platform } from 'react-native';

import { canPlaceCalls, placeCall } from './phone-line';

test.each([true, false])('where the system says %s of tel: addresses, so does the app', async (answer) => {
  Linking.canOpenURL.mockResolvedValue(answer);
  expect(await canPlaceCalls()).toBe(answer);
});

test("the dialler's refusal reaches the caller", async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await expect(placeCall('112')).rejects.toThrow('Unable to open URL');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
});

if (Platform.OS === 'ios') {
  test('an iPad places no calls, whatever it says', async () => {
    Linking.canOpenURL.mockResolvedValue(true);
    jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
    expect(await canPlaceCalls()).toBe(false);
  });
}
