import { router } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';

/** In a browser's sign-in pop-up, hands the code to the window that opened it. Anywhere else, leads Home. */
export function AuthCallbackView() {
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== 'success') router.replace('/');
  }, []);
  return null;
}
