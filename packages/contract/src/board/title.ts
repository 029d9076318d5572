import { lengthFault } from '../common/fields';
import type { FieldFault } from '../common/problem';
import { say } from '../texts/translator';
import { BOARD_LIMITS } from './limits';
import type { AttributeValues } from './scope';

const { titleMin, titleMax, descriptionMax } = BOARD_LIMITS;

/** An ad whose fields may be faulty. */
export type TypedAd = Partial<
  Record<'intent' | 'category' | 'title' | 'description' | 'price' | 'priceType', unknown> &
    Record<'vehicle' | 'attributes', AttributeValues | null>
>;

/** Cuts after the last whole word that fits, where there is one. */
function withEndMoved(title: string, { description }: TypedAd): FieldFault['fix'] {
  const fitting = [...title].slice(0, titleMax).join('').length;
  const space = title.lastIndexOf(' ', fitting);
  const cut = space > fitting / 2 ? space : fitting;
  const values = {
    title: title.slice(0, cut).trim(),
    description: `${title.slice(cut)}\n${typeof description === 'string' ? description : ''}`.trim(),
  };
  return lengthFault(values.description, 0, descriptionMax)
    ? undefined
    : { label: say('faults:fix.moveEnd'), values };
}

function dealOf({ intent, category, priceType, attributes }: TypedAd) {
  if (intent === 'wanted') return 'wanted';
  if (category === 'services') return 'service';
  if (attributes?.deal === 'rent-month' || attributes?.deal === 'rent-day') return 'rent';
  return priceType === 'free' ? 'free' : 'sale';
}

function lengthened(short: string, ad: TypedAd): FieldFault['fix'] {
  const title = say(`faults:fix.title.${dealOf(ad)}`, { title: short });
  return short ? { label: say('faults:fix.useTitle', { title }), values: { title } } : undefined;
}

/** A title's length is checked with the whole ad at hand, which its fix draws on. */
export function titleFaults(ad: TypedAd, isDraft: boolean): FieldFault[] {
  const { title } = ad;
  if (typeof title !== 'string') return [];
  const message = lengthFault(title, isDraft ? 0 : titleMin, titleMax);
  if (!message) return [];
  return [{ path: 'title', message, fix: (title.length > titleMax ? withEndMoved : lengthened)(title, ad) }];
}
