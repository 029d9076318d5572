// The series that tell a make's trucks, buses and motorcycles from its cars, until the board has examples.
import type { Subcategory } from '@city-guide/contract/board/catalogue';
import { spellingKey } from '@city-guide/contract/board/makes';
import { isOneTypoApart } from '../reader/one-typo';

/** Any word of a title may be one of the `names`. A `code`, or a mistyped name, says too little unless it starts the model. */
type Series = { subcategory: Subcategory; names: string; code?: RegExp };

const cars = (names: string, code?: RegExp): Series => ({ subcategory: 'cars', names, code });
const trucks = (names: string, code?: RegExp): Series => ({ subcategory: 'trucks', names, code });
const buses = (names: string, code?: RegExp): Series => ({ subcategory: 'buses', names, code });
const moto = (names: string, code?: RegExp): Series => ({ subcategory: 'moto', names, code });

const SERIES: Partial<Record<string, Series[]>> = {
  // The F10 of "F10 520d" is a car's body.
  BMW: [moto('', /^[rfk]\d{3,4}(?:gs|rt|r|s)?$/)],
  BYD: [trucks('etm eth etp')],
  Citroën: [trucks('jumper relay')],
  Fiat: [trucks('ducato')],
  Ford: [trucks('transit', /^(?:fmax|fline|cargo)/)],
  Honda: [moto('cbr cbf crf vfr pcx africa goldwing', /^cb(?![a-z])/)],
  Iveco: [buses('crossway evadys magelys urbanway')],
  MAN: [buses('lion lions')],
  'Mercedes-Benz': [
    // A truck's number is its tonnes and a tenth of its power, as in 818 and 1845.
    trucks(
      'actros antos arocs atego axor econic sprinter unimog zetros',
      /^(?:(?:[4-9][01][1-9]|[1-4]\d[1-6]\d)(?!\d)|mp[2-5]$|vario|(?:sk|lp|lk|ng)(?![a-z]))/,
    ),
    buses('citaro conecto integro intouro tourismo travego'),
  ],
  Mitsubishi: [trucks('canter fuso')],
  Nissan: [trucks('atleon cabstar interstar', /^n[tv][45]00/)],
  Opel: [trucks('movano')],
  Peugeot: [trucks('boxer')],
  Renault: [
    trucks(
      'kerax magnum mascott master maxity midliner midlum dxi',
      /^(?:[tdck](?:\d\d|$)|premium|range|gamm?a)/,
    ),
  ],
  Suzuki: [moto('gsx gsxr gsxs bandit burgman', /^vstrom/)],
  Toyota: [trucks('dyna')],
  Volkswagen: [trucks('crafter', /^lt(?![a-z])/)],
  Volvo: [trucks('fh fm fl fe fmx globetrotter', /^f(?:[a-z]?\d|$)/), cars('', /^(?:[csv]|[ex]c|ex)\d0/)],
};

const SHORTEST_MISTYPED = 5;

/** `words` are the title's, folded. */
export function subcategoryOfSeries(make: string, model = '', words: string[]) {
  const lead = spellingKey(model.split(' ')[0] ?? '');
  const isNamed = (name: string) =>
    words.includes(name) || (name.length >= SHORTEST_MISTYPED && isOneTypoApart(lead, name));
  return SERIES[make]?.find(
    ({ names, code }) => code?.test(spellingKey(model)) || names.split(' ').some(isNamed),
  )?.subcategory;
}
