import { router } from 'expo-router';
import { useEffect } from 'react';

import { findStrandedPhotos } from '@/lib/drafts/stranded-photos';
import { showFailure } from '@/lib/toast';

/** Goes back to the ad form if Android ended the app behind its camera. */
export function useStrandedPhotos() {
  useEffect(() => {
    findStrandedPhotos().then(
      (params) => params && router.navigate({ pathname: '/post', params }),
      showFailure,
    );
  }, []);
}
