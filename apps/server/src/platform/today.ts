import { cityDate } from '@city-guide/contract/guide/city-time';
import type { Context } from './context';

export const todayIn = ({ clock, settings }: Context) => cityDate(clock.now(), settings.city.timeZone);
