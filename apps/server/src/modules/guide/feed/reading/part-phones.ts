import { isValidPhoneNumber, type CountryCode } from 'libphonenumber-js/max';

/** Shorter runs of digits cannot hold two whole numbers. */
const LONG_RUN = /[+(]*\d[\d +()-]{13,58}\d/g;

function wholeNumbersIn(groups: string[], region: CountryCode): string[] | undefined {
  const isWhole = (count: number) => isValidPhoneNumber(groups.slice(0, count).join(' '), region);
  if (isWhole(groups.length)) return [groups.join(' ')];
  for (let count = 1; count < groups.length; count++) {
    const rest = isWhole(count) && wholeNumbersIn(groups.slice(count), region);
    if (rest) return [groups.slice(0, count).join(' '), ...rest];
  }
  return undefined;
}

/**
 * Puts a comma between numbers that only a space parts. That takes the country's numbering plan, which the app
 * does not carry.
 */
export const partPhones = (entry: string, region: string) =>
  entry.replace(LONG_RUN, (run) => wholeNumbersIn(run.split(' '), region as CountryCode)?.join(', ') ?? run);
