import type { City } from '../common/city';
import { displayMonth } from '../common/month';
import { say } from '../texts/translator';
import type { Attribute } from './catalogue';
import { attributeLabel, findLabel, optionLabel, unitLabel } from './labels';
import {
  attributesWithin,
  attributeValue,
  type AttributeValue,
  type AttributeValues,
  type WithAttributes,
} from './scope';
import type { Intent, PriceType } from './states';

// Making a formatter takes far longer than using one, and a list formats hundreds of numbers.
const formatters = new Map<string, Intl.NumberFormat>();

function formatNumber(value: number, locale: string, currency?: string): string {
  const digits = Number.isInteger(value) ? 0 : 2;
  const key = `${locale} ${currency} ${digits}`;
  const money = {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  } as const;
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(locale, currency ? money : undefined);
  formatters.set(key, formatter);
  return formatter.format(value);
}

type Money = Pick<City, 'locale'> & Partial<Pick<City, 'currency'>>;

export const formatAmount = (amount: number, { locale, currency }: Money) =>
  formatNumber(amount, locale, currency);

/** "€31,500", "€1,400 a month", "Free" or "Price on request". For a wanted ad, "Budget €500" or "Wanted". */
export function formatPrice(
  ad: { price: number; priceType: PriceType; attributes: AttributeValues; intent?: Intent },
  city: Money,
) {
  const isWanted = ad.intent === 'wanted';
  if (ad.priceType === 'free' || ad.priceType === 'on-request')
    return say(isWanted ? 'catalogue:intent.wanted' : `catalogue:price.${ad.priceType}`);
  const amount = formatAmount(ad.price, city);
  const price = findLabel(`price.${ad.attributes.deal}`, { price: amount }) ?? amount;
  return isWanted ? say('catalogue:price.budget', { price }) : price;
}

/** A value with its unit: "640,000 km", "18 t", "Diesel", "Studio", "Balcony, Lift". */
export function formatAttribute(attribute: Attribute, value: AttributeValue, city: Money): string {
  if ('options' in attribute)
    return [value]
      .flat()
      .map((option) => optionLabel(attribute, String(option)))
      .join(', ');
  if (attribute.type === 'month') return displayMonth(String(value));
  if (!('max' in attribute) || typeof value !== 'number') return String(value);
  const [{ key, unit }, { locale }] = [attribute, city];
  if (unit === 'money') return formatAmount(value, city);
  const name = findLabel(`value.${key}.${value}`) ?? findLabel(`counted.${key}`, { count: value });
  if (name) return name;
  if (unit === 'kg' && value >= 1000 && value % 100 === 0)
    return `${formatNumber(value / 1000, locale)} ${unitLabel('t')}`;
  const number = formatNumber(value, locale);
  return unit ? `${number} ${unitLabel(unit)}` : number;
}

export type Fact = { attribute: Attribute; label: string; text: string };

/** Every attribute that the ad has, in the catalogue's order. */
export function factsOf(ad: WithAttributes, city: Money): Fact[] {
  return attributesWithin(ad).flatMap((attribute) => {
    const value = attributeValue(ad, attribute);
    if (value === undefined) return [];
    return { attribute, label: attributeLabel(attribute), text: formatAttribute(attribute, value, city) };
  });
}

/** The line under a card's title: "2015 · 640,000 km · Diesel". */
export const keyFactsOf = (ad: WithAttributes, city: Money) =>
  factsOf(ad, city)
    .filter((fact) => fact.attribute.onCard)
    .slice(0, 3)
    .map(({ attribute, text }) => findLabel(`onCard.${attribute.key}`, { text }) ?? text)
    .join(' · ');
