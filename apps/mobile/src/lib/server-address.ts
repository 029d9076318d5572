// The demo listens on loopback, which the iOS simulator shares and `adb reverse` lends to Android.
const DEMO = 'http://127.0.0.1:4000';

export const serverOrigin = new URL(process.env.EXPO_PUBLIC_API_URL ?? DEMO).origin;
