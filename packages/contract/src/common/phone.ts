import { isValidPhoneNumber, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import { say } from '../texts/translator';
import { settle, typedText } from './fields';
import type { Reading } from './typed-number';

/** Reads a number in national or international form as E.164. Its length must be possible. */
export function readPhone(typed: string, region: string): Reading<string> {
  // Contact lists wrap copied numbers in invisible direction marks.
  const text = typed
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^\(\+/, '+(');
  if (text === '') return { fault: say('faults:required') };
  const phone = parsePhoneNumberFromString(text, { defaultCountry: region as CountryCode, extract: false });
  if (!phone?.isPossible()) return { fault: say('faults:phone') };
  return phone.ext ? { fault: say('faults:phoneExtension') } : { value: phone.number };
}

/** Whether its country's numbering plan has room for a number. */
export const canExist = (phone: string) => isValidPhoneNumber(phone);

/** A number that can exist, or else one that `mayStay` because it is stored. */
export const phoneField = (region: string, mayStay: (phone: string) => boolean) =>
  typedText
    .transform((typed, context) => {
      const reading = readPhone(typed, region);
      const cannotExist = 'value' in reading && !canExist(reading.value) && !mayStay(reading.value);
      return settle(cannotExist ? { fault: say('faults:noSuchPhone') } : reading, context);
    })
    .meta({ description: 'In national or international form' });

/** A stored number as people read it: national for the city's own country, international otherwise. */
export function displayPhone(stored: string, region: string): string {
  const phone = parsePhoneNumberFromString(stored);
  if (!phone) return stored;
  return phone.country === region ? phone.formatNational() : phone.formatInternational();
}
