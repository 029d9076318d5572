// Android may end the app while the camera or the picker is in front. The pictures then wait for its next start.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

import { storedSchema } from '@/lib/store/stored';

import type { Draft } from './draft';

const PICKING_FOR = 'picking-for';

type Form = NonNullable<ReturnType<typeof storedSchema.pickingFor.parse>>;

let stranded: { form: Form; pictures: ImagePickerAsset[] } | undefined;

export async function notePickingFor({ key, ad }: Draft) {
  const form: Form = { draft: key, edit: ad?.id };
  if (Platform.OS === 'android') await AsyncStorage.setItem(PICKING_FOR, JSON.stringify(form));
}

/** The form that pictures are waiting for, if there are any. */
export async function findStrandedPhotos() {
  const result = await getPendingResultAsync();
  const pictures = result && 'assets' in result && result.assets;
  const noted = pictures && (await AsyncStorage.getItem(PICKING_FOR));
  const form = noted && storedSchema.pickingFor.parse(JSON.parse(noted));
  if (!form) return undefined;
  stranded = { form, pictures };
  return form;
}

/** Gives the pictures once, and only to the form that asked for them. */
export function takeStrandedPhotos({ key, ad }: Draft) {
  if (!stranded || !(stranded.form.draft === key || (ad && stranded.form.edit === ad.id))) return [];
  return stranded.pictures.splice(0);
}
