import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { restoreStore } from '@/lib/store';
import { fontAssets } from '@/theme/fonts';

const restored = restoreStore();

/** True once fonts and stored state are loaded. The splash screen stays until then. */
export function useAppReady() {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const [storeLoaded, setStoreLoaded] = useState(false);
  const ready = storeLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => void restored.then(() => setStoreLoaded(true)), []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return ready;
}
