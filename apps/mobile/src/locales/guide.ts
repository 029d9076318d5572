import { directory } from './en/directory';
import { discussion } from './en/discussion';
import { events } from './en/events';
import { guide } from './en/guide';
import { weather } from './en/weather';

export const guideTexts = { guide, events, directory, weather, discussion };
