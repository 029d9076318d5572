import { Redirect } from 'expo-router';

/** Reached only when no sign-in is waiting for this address. */
export default function StrayCallback() {
  return <Redirect href="/" />;
}
