import { hide } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, useState } from 'react';

import { restoreStore } from '@/lib/store';
import { loadTypefaces } from '@/theme/fonts';

// A browser's sign-in pop-up hands its code to the window that opened it, and must not start a second app.
const isSignInWindow = maybeCompleteAuthSession().type === 'success';

// A font that fails to load leaves the system's, which is no reason not to start.
const loaded = isSignInWindow ? undefined : Promise.allSettled([restoreStore(), loadTypefaces()]);

/** True once fonts and stored state are loaded. The splash screen stays until then. */
export function useAppReady() {
  const [ready, setReady] = useState(false);
  useEffect(() => void loaded?.then(() => setReady(true)), []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready;
}
