import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { showFailure } from '../toast';

export const showStory = (id: string) => router.push({ pathname: '/news/[id]', params: { id } });
export const showEvent = (id: string) => router.push({ pathname: '/events/[id]', params: { id } });
export const showPlace = (id: string) => router.push({ pathname: '/organisations/[id]', params: { id } });

export const openInBrowser = (url: string) => openURL(url).catch(showFailure);
