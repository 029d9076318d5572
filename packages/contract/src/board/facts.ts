import type { City } from '../common/city';
import type { Attribute } from './catalogue';
import { attributeLabel, hasLabel, optionLabel, sayCatalogue, unitLabel } from './labels';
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
  if (ad.priceType === 'free' || ad.priceType === 'on-request') return sayCatalogue(`price.${ad.priceType}`);
  const price = formatAmount(ad.price, city);
  const period = `price.${ad.attributes.deal}`;
  return hasLabel(period) ? sayCatalogue(period, { price }) : price;
}

/** A value with its unit: "640,000 km", "18 t", "Diesel", "Studio". */
export function formatAttribute(attribute: Attribute, value: string | number, locale: string): string {
  if (attribute.type === 'choice') return optionLabel(attribute, String(value));
  if (attribute.type !== 'number' || typeof value === 'string') return String(value);
  const { key, unit } = attribute;
  if (hasLabel(`${key}.${value}`)) return sayCatalogue(`${key}.${value}`);
  if (unit === 'kg' && value >= 1000 && value % 100 === 0)
    return `${formatNumber(value / 1000, locale)} ${unitLabel('t')}`;
  const number = formatNumber(value, locale);
  if (unit) return `${number} ${unitLabel(unit)}`;
  return hasLabel(`${key}.count`) ? sayCatalogue(`${key}.count`, { number }) : number;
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
