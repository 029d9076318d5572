/**
 * The board's categories and attributes. The form, the filters, the cards, the ad screen, validation and the
 * SQL all derive from this file: a new attribute is one entry here and its labels in the texts.
 */

export const SUBCATEGORIES = {
  transport: ['cars', 'trucks', 'buses', 'moto', 'machinery'],
  'real-estate': ['flats', 'houses', 'rooms', 'land', 'commercial'],
  goods: ['electronics', 'home', 'clothing', 'kids', 'sports', 'vehicle-parts', 'other'],
  services: ['repair', 'moving', 'cleaning', 'tutoring', 'beauty', 'other'],
} as const;

export type Category = keyof typeof SUBCATEGORIES;
export type Subcategory = (typeof SUBCATEGORIES)[Category][number];

export const CATEGORIES = Object.keys(SUBCATEGORIES) as [Category, ...Category[]];

export const FIRST_VEHICLE_YEAR = 1950;

export type Unit = 'km' | 'cc' | 'hp' | 'kg' | 'h' | 'm2';

export type Attribute = {
  /** The field's name. Entries may share one if they apply to different subcategories. */
  key: string;
  /** A whole category, or some of its subcategories. */
  category: Category;
  only?: readonly Subcategory[];
  /** An ad holds it under `vehicle`, and otherwise under `attributes`. */
  inVehicle?: true;
  isRequired?: true;
  /** Where this other attribute applies, it may be given instead of the required one. */
  orElse?: string;
  /** Optional, but worth showing before "More details". */
  isProminent?: true;
  /** One of the key facts on a list card. */
  onCard?: true;
  /** The name in a query, where it is not the key. */
  parameter?: string;
  /** An Ionicons name. */
  icon: string;
} & (
  | { type: 'make' | 'year' | 'text' }
  | { type: 'number'; min: number; max: number; unit?: Unit }
  | { type: 'choice'; options: readonly string[] }
);

const transport = { category: 'transport' } as const;
const vehicle = { ...transport, inVehicle: true } as const;
const property = { category: 'real-estate' } as const;

// prettier-ignore
export const ATTRIBUTES: readonly Attribute[] = [
  { ...vehicle, key: 'make', type: 'make', isRequired: true, icon: 'ribbon-outline' },
  { ...vehicle, key: 'model', type: 'text', isProminent: true, icon: 'pricetag-outline' },
  { ...vehicle, key: 'year', type: 'year', isRequired: true, onCard: true, icon: 'calendar-outline' },
  { ...vehicle, key: 'mileageKm', parameter: 'mileage', type: 'number', min: 0, max: 9_999_999, unit: 'km',
    isRequired: true, orElse: 'engineHours', onCard: true, icon: 'speedometer-outline' },
  { ...transport, only: ['machinery'], key: 'engineHours', type: 'number', min: 0, max: 999_999, unit: 'h',
    isProminent: true, onCard: true, icon: 'time-outline' },

  { ...transport, only: ['cars'], key: 'body', type: 'choice', isProminent: true, icon: 'car-outline',
    options: ['hatchback', 'saloon', 'estate', 'suv', 'coupe', 'convertible', 'mpv', 'pickup', 'other'] },
  { ...transport, only: ['trucks'], key: 'body', type: 'choice', isProminent: true, icon: 'cube-outline',
    options: ['tractor-unit', 'tipper', 'box', 'van', 'flatbed', 'curtainsider', 'refrigerated', 'tanker', 'mixer', 'chassis', 'trailer', 'other'] },
  { ...transport, only: ['buses'], key: 'type', type: 'choice', isProminent: true, icon: 'bus-outline',
    options: ['minibus', 'city-bus', 'coach', 'school-bus', 'double-decker', 'other'] },
  { ...transport, only: ['moto'], key: 'type', type: 'choice', isProminent: true, icon: 'bicycle-outline',
    options: ['road', 'sport', 'touring', 'cruiser', 'off-road', 'scooter', 'quad', 'other'] },
  { ...transport, only: ['machinery'], key: 'type', type: 'choice', isProminent: true, icon: 'construct-outline',
    options: ['excavator', 'loader', 'tractor', 'forklift', 'crane', 'bulldozer', 'roller', 'harvester', 'other'] },

  { ...transport, only: ['buses'], key: 'seats', type: 'number', min: 1, max: 200, onCard: true, icon: 'people-outline' },
  { ...transport, only: ['cars', 'trucks', 'buses'], key: 'fuel', type: 'choice', onCard: true, icon: 'water-outline',
    options: ['petrol', 'diesel', 'hybrid', 'electric', 'gas'] },
  { ...transport, only: ['cars', 'trucks', 'buses'], key: 'gearbox', type: 'choice', icon: 'cog-outline',
    options: ['manual', 'automatic'] },
  { ...transport, only: ['cars'], key: 'drive', type: 'choice', icon: 'git-network-outline',
    options: ['front', 'rear', 'all'] },
  { ...transport, only: ['cars', 'moto'], key: 'engineSize', type: 'number', min: 25, max: 20_000, unit: 'cc',
    onCard: true, icon: 'hardware-chip-outline' },
  { ...transport, only: ['cars'], key: 'power', type: 'number', min: 1, max: 2500, unit: 'hp', icon: 'flash-outline' },
  { ...transport, only: ['cars'], key: 'colour', type: 'choice', icon: 'color-palette-outline',
    options: ['black', 'white', 'silver', 'grey', 'blue', 'red', 'green', 'yellow', 'orange', 'brown', 'other'] },
  { ...transport, only: ['trucks'], key: 'axles', type: 'number', min: 1, max: 10, icon: 'ellipsis-horizontal-outline' },
  { ...transport, only: ['trucks'], key: 'payload', type: 'number', min: 100, max: 500_000, unit: 'kg',
    onCard: true, icon: 'barbell-outline' },
  { ...transport, only: ['trucks'], key: 'grossWeight', type: 'number', min: 100, max: 500_000, unit: 'kg', icon: 'scale-outline' },
  { ...transport, only: ['machinery'], key: 'operatingWeight', type: 'number', min: 100, max: 1_000_000, unit: 'kg',
    onCard: true, icon: 'scale-outline' },
  { ...transport, only: ['trucks', 'buses'], key: 'emissionClass', type: 'choice', icon: 'leaf-outline',
    options: ['euro-1', 'euro-2', 'euro-3', 'euro-4', 'euro-5', 'euro-6', 'euro-7'] },
  { ...transport, key: 'condition', type: 'choice', icon: 'shield-checkmark-outline', options: ['new', 'used', 'for-parts'] },

  { ...property, key: 'deal', type: 'choice', isRequired: true, onCard: true, icon: 'key-outline',
    options: ['sale', 'rent-month', 'rent-day'] },
  { ...property, only: ['flats', 'houses'], key: 'rooms', type: 'number', min: 0, max: 50,
    isProminent: true, onCard: true, icon: 'bed-outline' },
  { ...property, key: 'area', type: 'number', min: 1, max: 99_999_999, unit: 'm2',
    isProminent: true, onCard: true, icon: 'expand-outline' },
  { ...property, only: ['flats', 'rooms', 'commercial'], key: 'floor', type: 'number', min: 0, max: 200, icon: 'layers-outline' },
  { ...property, key: 'district', type: 'text', onCard: true, icon: 'location-outline' },

  { category: 'goods', key: 'condition', type: 'choice', isProminent: true, onCard: true, icon: 'shield-checkmark-outline',
    options: ['new', 'used', 'for-parts'] },
];
