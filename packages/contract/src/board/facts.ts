import type { City } from '../common/city';
import { say } from '../texts/translator';
import type { Attribute } from './catalogue';
import { attributeLabel, findLabel, optionLabel, unitLabel } from './labels';
import { attributesWithin, attributeValue, type AttributeValues, type WithAttributes } from './scope';
import type { PriceType } from './states';

// Making a formatter takes far longer than using one, and a list formats hundreds of numbers.
const formatters = new Map<string, Intl.NumberFormat>();

function formatNumber(value: number, locale: string, currency?: string): string {
  const key = `${locale} ${currency}`;
  const money = { style: 'currency', currency, minimumFractionDigits: 0, maximumFractionDigits: 0 } as const;
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(locale, currency ? money : undefined);
  formatters.set(key, formatter);
  return formatter.format(value);
}

type Money = Pick<City, 'locale' | 'currency'>;

export const formatAmount = (amount: number, { locale, currency }: Money) =>
  formatNumber(amount, locale, currency);

/** "€31,500", "€1,400 a month", "Free" or "Price on request". */
export function formatPrice(
  ad: { price: number; priceType: PriceType; attributes: AttributeValues },
  city: Money,
) {
  if (ad.priceType === 'free' || ad.priceType === 'on-request') return say(`catalogue:price.${ad.priceType}`);
  const price = formatAmount(ad.price, city);
  return findLabel(`price.${ad.attributes.deal}`, { price }) ?? price;
}

/** A value with its unit: "640,000 km", "18 t", "Diesel", "Studio". */
export function formatAttribute(attribute: Attribute, value: string | number, locale: string): string {
  if (attribute.type === 'choice') return optionLabel(attribute, String(value));
  if (attribute.type !== 'number' || typeof value === 'string') return String(value);
  const { key, unit } = attribute;
  const name = findLabel(`value.${key}.${value}`) ?? findLabel(`counted.${key}`, { count: value });
  if (name) return name;
  if (unit === 'kg' && value >= 1000 && value % 100 === 0)
    return `${formatNumber(value / 1000, locale)} ${unitLabel('t')}`;
  const number = formatNumber(value, locale);
  return unit ? `${number} ${unitLabel(unit)}` : number;
}

export type Fact = { attribute: Attribute; label: string; text: string };

/** Every attribute that the ad has, in the catalogue's order. */
export function factsOf(ad: WithAttributes, locale: string): Fact[] {
  return attributesWithin(ad).flatMap((attribute) => {
    const value = attributeValue(ad, attribute);
    if (value === undefined) return [];
    return { attribute, label: attributeLabel(attribute), text: formatAttribute(attribute, value, locale) };
  });
}

/** The line under a card's title: "2015 · 640,000 km · Diesel". */
export const keyFactsOf = (ad: WithAttributes, locale: string) =>
  factsOf(ad, locale)
    .filter((fact) => fact.attribute.onCard)
    .slice(0, 3)
    .map((fact) => fact.text)
    .join(' · ');
