import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import type { City } from '@city-guide/contract/common/city';
import { tidyText } from '@city-guide/contract/common/fields';
import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';

export const SAMPLE_CITY: City = {
  name: 'Sample City',
  isSample: true,
  centre: { lat: 53.3498, lon: -6.2603 },
  timeZone: 'Europe/Dublin',
  currency: 'EUR',
  locale: 'en-IE',
  phoneRegion: 'IE',
};

const required = z.string({ error: 'is required once CITY_NAME is set' });

/** Keeps what `Intl` makes of a value, and refuses the value if that is nothing or an error. */
const knownToIntl = (resolve: (value: string) => string | undefined, message: string) =>
  required.transform((value, context) => {
    try {
      const known = resolve(value);
      if (known) return known;
    } catch {
      // Intl throws a RangeError on a malformed name, which gets the same message as an unknown one.
    }
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });

const MOST_DISTRICTS = 500;
const DISTRICTS_FORM = `must be 1 to ${MOST_DISTRICTS} names of up to ${BOARD_LIMITS.attributeTextMax} characters, separated by commas`;

/** It applies to the sample city too. */
export const districtsSetting = z
  .string()
  .transform((list) => [...new Set(list.split(',').map((name) => tidyText(name)))].filter(Boolean))
  .pipe(
    z
      .array(z.string().max(BOARD_LIMITS.attributeTextMax, DISTRICTS_FORM))
      .min(1, DISTRICTS_FORM)
      .max(MOST_DISTRICTS, DISTRICTS_FORM),
  );

const CENTRE_FORM = 'must be a latitude and a longitude, such as 52.2297,21.0122';

export const citySettingsSchema = z
  .object({
    CITY_NAME: z.string().max(60),
    CITY_CENTRE: required
      .regex(/^-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?$/, CENTRE_FORM)
      .transform((text) => text.split(',').map(Number))
      .pipe(
        z.tuple([
          z.number().min(-90, CENTRE_FORM).max(90, CENTRE_FORM),
          z.number().min(-180, CENTRE_FORM).max(180, CENTRE_FORM),
        ]),
      ),
    CITY_TIME_ZONE: knownToIntl(
      (timeZone) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
      'must be an IANA time zone, such as Europe/Warsaw',
    ),
    CITY_CURRENCY: knownToIntl(
      (code) => Intl.supportedValuesOf('currency').find((known) => known === code.toUpperCase()),
      'must be an ISO 4217 code, such as PLN',
    ),
    CITY_LOCALE: knownToIntl(
      (locale) => Intl.NumberFormat.supportedLocalesOf(locale)[0],
      'must be a BCP 47 language tag, such as pl-PL',
    ),
    CITY_PHONE_REGION: required
      .toUpperCase()
      .refine(isSupportedCountry, 'must be a two-letter country code, such as PL'),
  })
  .transform((env): City => ({
    name: env.CITY_NAME,
    isSample: false,
    centre: { lat: env.CITY_CENTRE[0], lon: env.CITY_CENTRE[1] },
    timeZone: env.CITY_TIME_ZONE,
    currency: env.CITY_CURRENCY,
    locale: env.CITY_LOCALE,
    phoneRegion: env.CITY_PHONE_REGION,
  }));
