import { foldedWords, foldText } from '../common/fold';
import type { Subcategory } from './catalogue';

const list = (names: string) => names.split(',').map((name) => name.trim());

/** The common makes of each vehicle subcategory. Any other make is accepted as typed. */
const MAKES: Partial<Record<Subcategory, string[]>> = {
  cars: list(`Alfa Romeo, Audi, BMW, BYD, Chevrolet, Chrysler, Citroën, Cupra, Dacia, Daewoo, Dodge, Fiat, Ford, Geely,
    Honda, Hyundai, Jaguar, Jeep, Kia, Lada, Land Rover, Lexus, Mahindra, Maruti Suzuki, Mazda, Mercedes-Benz, MG, Mini,
    Mitsubishi, Nissan, Opel, Peugeot, Porsche, Renault, Saab, SEAT, Škoda, Subaru, Suzuki, Tata, Tesla, Toyota,
    Vauxhall, Volkswagen, Volvo`),
  trucks:
    list(`Citroën, DAF, Fiat, Ford, Freightliner, Fuso, GAZ, Hino, Isuzu, Iveco, Kamaz, Kenworth, Krone, Mack, MAN,
    MAZ, Mercedes-Benz, Nissan, Opel, Peterbilt, Peugeot, Renault, Scania, Schmitz Cargobull, Tata, Tatra, Toyota,
    Volkswagen, Volvo`),
  buses:
    list(`Alexander Dennis, BYD, Ford, Irizar, Isuzu, Iveco, King Long, MAN, Mercedes-Benz, Neoplan, Otokar, Scania,
    Setra, Solaris, Temsa, Van Hool, VDL, Volkswagen, Volvo, Wrightbus, Yutong`),
  moto: list(`Aprilia, Bajaj, Benelli, BMW, CFMoto, Ducati, Harley-Davidson, Honda, Husqvarna, Indian, Kawasaki, KTM,
    Kymco, Moto Guzzi, Piaggio, Royal Enfield, Suzuki, Triumph, Vespa, Yamaha`),
  machinery:
    list(`Bobcat, Bomag, Case, Caterpillar, Claas, Doosan, Fendt, Hitachi, Hyundai, JCB, John Deere, Komatsu,
    Kubota, Liebherr, Linde, Manitou, Massey Ferguson, New Holland, Takeuchi, Toyota, Volvo`),
};

/** Other names that people use for a make. */
export const MAKE_ALIASES: Record<string, string[]> = {
  'Alfa Romeo': ['Alfa'],
  Caterpillar: ['CAT'],
  Chevrolet: ['Chevy'],
  'Harley-Davidson': ['Harley'],
  'John Deere': ['Deere'],
  Kamaz: ['КамАЗ'],
  Lada: ['VAZ', 'ВАЗ', 'Лада'],
  'Maruti Suzuki': ['Maruti'],
  'Mercedes-Benz': ['Mercedes', 'Merc', 'Benz', 'MB'],
  'Schmitz Cargobull': ['Schmitz'],
  Volkswagen: ['VW'],
};

/** What spellings of one name share, whatever their case, accents and separators. */
export const spellingKey = (name: string) => foldedWords(name).join('') || foldText(name);

export const LISTED_MAKES = [...new Set(Object.values(MAKES).flat())];

const LISTED = new Map(
  LISTED_MAKES.flatMap((make) =>
    [make, ...(MAKE_ALIASES[make] ?? [])].map((name) => [spellingKey(name), make] as const),
  ),
);

/** The listed spelling of a make, or the typed one where it is not listed. */
export const canonicalMake = (typed: string) => LISTED.get(spellingKey(typed)) ?? typed;

/** The subcategory's makes whose name or alias holds what has been typed so far. */
export function suggestMakes(subcategory: Subcategory, typed: string): string[] {
  const key = spellingKey(typed.trim());
  return (MAKES[subcategory] ?? []).filter((make) =>
    [make, ...(MAKE_ALIASES[make] ?? [])].some((name) => spellingKey(name).includes(key)),
  );
}
