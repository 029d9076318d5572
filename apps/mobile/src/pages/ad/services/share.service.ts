import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. Android takes no separate address. */
export async function shareLink(title: string, url: string) {
  await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` });
}
