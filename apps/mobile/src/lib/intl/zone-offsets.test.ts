import { tzOffset } from '@date-fns/tz';

import { withZoneOffsets } from './zone-offsets';

const Full = Intl.DateTimeFormat;
const ZONES = [
  'UTC',
  'Europe/Berlin',
  'Europe/Dublin',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
// Both sides of every half hour, around a new year and the days on which clocks change.
const MOMENTS = ['2026-12-31', '2027-03-13', '2027-03-27', '2027-04-03', '2027-10-30'].flatMap((day) =>
  Array.from({ length: 192 }, (_, step) => new Date(Date.parse(day) + (step >> 1) * 1_800_000 - (step % 2))),
);
const offsetsBy = (offsetOf) => ZONES.map((zone) => MOMENTS.map((moment) => offsetOf(zone, moment)));

afterEach(() => void (Intl.DateTimeFormat = Full));

test.each(['h23', 'h24', 'h12'])(
  'an engine with no offsets and a %s clock gives the same offsets as a full one',
  (hourCycle) => {
    const expected = offsetsBy(tzOffset);
    Intl.DateTimeFormat = withZoneOffsets(function Hermes(locale, { hour12, ...options }) {
      if (options.timeZoneName) throw new RangeError('Not supported');
      return new Full(locale, { ...options, hourCycle });
    });
    jest.resetModules();
    expect(offsetsBy(require('@date-fns/tz').tzOffset)).toEqual(expected);
  },
);
