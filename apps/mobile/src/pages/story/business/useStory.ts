import { useRouteParams } from '@/hooks/useRouteParams';

import { useStoryQuery } from '../services/story.service';

export const useStory = () => useStoryQuery(useRouteParams<{ id: string }>().id);
