import Constants from 'expo-constants';

// A development build with no setting talks to the machine that serves its bundle.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const serverOrigin = new URL(process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:4000`)
  .origin;
