import { foldedWords, foldText } from '../common/fold';
import { SUBCATEGORIES, type Subcategory } from './catalogue';

const list = (names: string) => names.split(',').map((name) => name.trim());

/** The common makes of each vehicle subcategory. Any other make is accepted as typed. */
const MAKES: Partial<Record<Subcategory, string[]>> = {
  cars: list(`Abarth, Alfa Romeo, Audi, Bentley, BMW, BYD, Cadillac, Chevrolet, Chrysler, Citroën, Cupra, Dacia, Daewoo,
    Daihatsu, Datsun, Dodge, DS, Ferrari, Fiat, Force, Ford, Geely, Hindustan, Honda, Hyundai, Infiniti, Jaguar, Jeep, Kia,
    Lada, Lancia, Land Rover, Lexus, Mahindra, Maruti Suzuki, Maserati, Mazda, Mercedes-Benz, MG, Mini, Mitsubishi, Nissan,
    Opel, Peugeot, Polestar, Porsche, Proton, Renault, Rover, Saab, SEAT, Škoda, Smart, SsangYong, Subaru, Suzuki, Tata,
    Tesla, Toyota, Trabant, Vauxhall, Volkswagen, Volvo`),
  trucks:
    list(`BMC, BYD, Citroën, DAF, Fiat, Ford, Foton, Freightliner, Fuso, GAZ, Hino, Isuzu, Iveco, Kamaz, Kenworth, Kögel,
    Krone, Mack, MAN, MAZ, Mercedes-Benz, Mitsubishi, Nissan, Opel, Peterbilt, Peugeot, Renault, Scania, Schmitz Cargobull,
    Star, Steyr, Tata, Tatra, Terberg, Toyota, Volkswagen, Volvo, Wielton, ZIL`),
  buses:
    list(`Alexander Dennis, Bova, BYD, Ford, Irisbus, Irizar, Isuzu, Iveco, King Long, MAN, Mercedes-Benz, Neoplan, Otokar,
    Scania, Setra, Solaris, Temsa, Van Hool, VDL, Volkswagen, Volvo, Wrightbus, Yutong`),
  moto: list(`Aprilia, Bajaj, Benelli, BMW, CFMoto, Ducati, Harley-Davidson, Honda, Husqvarna, Indian, Kawasaki, KTM,
    Kymco, Moto Guzzi, Piaggio, Royal Enfield, Suzuki, Triumph, Vespa, Yamaha`),
  machinery:
    list(`Bobcat, Bomag, Case, Caterpillar, Claas, Doosan, Fassi, Fendt, Hitachi, Hyundai, JCB, John Deere, Komatsu,
    Kubota, Liebherr, Linde, Mafi, Manitou, Massey Ferguson, New Holland, Takeuchi, Toyota, Volvo`),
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
export const spellingKey = (name: string) =>
  /^[a-z]+$/.test(name) ? name : foldedWords(name).join('') || foldText(name);

export const LISTED_MAKES = [...new Set(Object.values(MAKES).flat())];

const LISTED = new Map(
  LISTED_MAKES.flatMap((make) =>
    [make, ...(MAKE_ALIASES[make] ?? [])].map((name) => [spellingKey(name), make] as const),
  ),
);

/** The listed spelling of a make, or the typed one where it is not listed. */
export const canonicalMake = (typed: string) => LISTED.get(spellingKey(typed)) ?? typed;

/** The subcategories that list a make, in the catalogue's order. */
export const subcategoriesOfMake = (make: string) =>
  SUBCATEGORIES.transport.filter((subcategory) => MAKES[subcategory]?.includes(make));

/** The subcategory's makes whose name or alias holds what has been typed so far. */
export function suggestMakes(subcategory: Subcategory, typed: string): string[] {
  const key = spellingKey(typed.trim());
  return (MAKES[subcategory] ?? []).filter((make) =>
    [make, ...(MAKE_ALIASES[make] ?? [])].some((name) => spellingKey(name).includes(key)),
  );
}
