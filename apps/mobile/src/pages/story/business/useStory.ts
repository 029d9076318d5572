import { useLocalSearchParams } from 'expo-router';

import { useStoryQuery } from '../services/story';

export const useStory = () => useStoryQuery(useLocalSearchParams<{ id: string }>().id);
