import { cityDate } from '@city-guide/contract/guide/city-time';
import type { Context } from '../../platform/context';

export const todayIn = ({ clock, settings }: Context) => cityDate(clock.now(), settings.city.timeZone);
