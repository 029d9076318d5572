import { say } from '../texts/translator';

/** What may stand before or after a number. `label` names it in messages; `spellings` are in lower case. */
export type NumberUnit = { label: string; spellings: readonly string[]; isCurrency?: boolean };

export type Reading<Value> = { value: Value } | { fault: string };

export const KILOMETRES: NumberUnit = {
  label: 'km',
  spellings: ['km', 'kms', 'км', 'kilometre', 'kilometres', 'kilometer', 'kilometers'],
};

/** The city's currency as people write it: code, symbol and name. */
export function currencyUnit({ currency, locale }: { currency: string; locale: string }): NumberUnit {
  const spell = (currencyDisplay: 'symbol' | 'narrowSymbol' | 'name', amount: number) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay, maximumFractionDigits: 0 })
      .format(amount)
      .replace(/\p{Nd}/gu, '');
  const written = [
    currency,
    spell('symbol', 1),
    spell('narrowSymbol', 1),
    spell('name', 1),
    spell('name', 5),
  ];
  return { label: currency, spellings: written.map(tidyAffix), isCurrency: true };
}

const AROUND_DIGITS = /^(\D*)(\d(?:[\d .,'’]*\d)?)(.*)$/;
const WHOLE = /^(?:\d+|[1-9]\d{0,2}([ .,'’])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})$/;
const DECIMALS = /^(.+)([.,])(\d{1,2})$/;
const ABBREVIATION = /^(?:k|m|mn|mln|bn|к|тыс|tys|thousand|million|grand|lakhs?|lacs?|crores?)(?!\p{L})/u;
const MILES = /^(?:mi|mls|miles?)$/;
const CURRENCY = /\p{Sc}|^[a-z]{3}$|^(?:zł|kr|kč|rs|руб|dollars?|pounds?|euros?)$/u;

function tidyAffix(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/^[.,][-–]\s*|\.$/g, '');
}

function affixFault(affix: string, unit: NumberUnit | undefined): string | undefined {
  if (affix === '' || unit?.spellings.includes(affix)) return undefined;
  if (/^[-−–]$/.test(affix)) return say('faults:negative');
  if (ABBREVIATION.test(affix)) return say('faults:abbreviated');
  if (!unit || /^[^\p{L}\p{Sc}]|\d/u.test(affix)) return say('faults:notNumber');
  if (unit === KILOMETRES && MILES.test(affix)) return say('faults:miles');
  const isOtherCurrency = unit.isCurrency && CURRENCY.test(affix);
  return say(isOtherCurrency ? 'faults:otherCurrency' : 'faults:otherUnit', { unit: unit.label });
}

function readDigits(digits: string): Reading<number> {
  // Zero is zero however it is grouped.
  if (!/[1-9]/.test(digits)) return { value: 0 };
  const [, whole = digits, mark, decimals] = DECIMALS.exec(digits) ?? [];
  if (!WHOLE.test(whole) || (mark && whole.includes(mark))) return { fault: say('faults:grouping') };
  if (Number(decimals ?? 0) !== 0) return { fault: say('faults:fraction') };
  return { value: Number(whole.replace(/\D/g, '')) };
}

/**
 * Reads a whole number as people type it: `600,000`, `150.000`, `155 000`, `4,25,000`, `€9,500`, `9500.00`.
 * Whatever could mean another number is refused, with the cause.
 */
export function readWholeNumber(typed: string | number, unit?: NumberUnit): Reading<number> {
  if (typeof typed === 'number') {
    if (typed < 0) return { fault: say('faults:negative') };
    return Number.isInteger(typed) ? { value: typed } : { fault: say('faults:fraction') };
  }
  const parts = typed.length <= 60 && AROUND_DIGITS.exec(typed.replace(/\s+/g, ' '));
  if (!parts) return { fault: say('faults:notNumber') };
  const [, before = '', digits = '', after = ''] = parts;
  // ".50" is a half, while "Rs.50" is fifty.
  if (/(?:^|\P{L})[.,]$/u.test(before)) return { fault: say('faults:fraction') };
  const fault = affixFault(tidyAffix(before), unit) ?? affixFault(tidyAffix(after), unit);
  return fault ? { fault } : readDigits(digits);
}
