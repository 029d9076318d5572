jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

test("with no setting, the app asks the demo's loopback address and not the bundler's", () => {
  const { EXPO_PUBLIC_API_URL } = { ...process.env };
  Reflect.deleteProperty(process.env, 'EXPO_PUBLIC_API_URL');
  const { serverOrigin } = require('./server-address');
  Object.assign(process.env, { EXPO_PUBLIC_API_URL });
  expect(serverOrigin).toBe('http://127.0.0.1:4000');
});
