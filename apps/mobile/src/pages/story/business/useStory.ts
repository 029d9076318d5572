import { useLocalSearchParams } from 'expo-router';

import { useStoryQuery } from '../services/story.service';

export const useStory = () => useStoryQuery(useLocalSearchParams<{ id: string }>().id);
