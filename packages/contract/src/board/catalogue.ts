/**
 * The board's categories and attributes. The form, the filters, the cards, the ad screen, validation and
 * search all derive from this file: a new attribute is one entry here and its labels in the texts.
 */

export const SUBCATEGORIES = {
  transport: ['cars', 'trucks', 'buses', 'moto', 'machinery'],
  'real-estate': ['flats', 'houses', 'rooms', 'land', 'commercial'],
  goods: [
    'electronics',
    'home',
    'clothing',
    'kids',
    'sports',
    'vehicle-parts',
    'pets',
    'books-music',
    'antiques',
    'health-beauty',
    'tools',
    'farm-business',
    'other',
  ],
  services: ['repair', 'moving', 'cleaning', 'tutoring', 'beauty', 'other'],
} as const;

export type Category = keyof typeof SUBCATEGORIES;
export type Subcategory = (typeof SUBCATEGORIES)[Category][number];

export const CATEGORIES = Object.keys(SUBCATEGORIES) as [Category, ...Category[]];

export const FIRST_VEHICLE_YEAR = 1950;

/** `money` is the city's currency. */
export type Unit = 'km' | 'cc' | 'hp' | 'kg' | 'h' | 'm2' | 'money';

export type Attribute = {
  /** The field's name. Entries may share one if they apply to different subcategories. */
  key: string;
  /** A whole category, or some of its subcategories. Without one, any ad may have it. */
  category?: Category;
  only?: readonly Subcategory[];
  /** An ad holds it under `vehicle`, and otherwise under `attributes`. */
  inVehicle?: true;
  isRequired?: true;
  /** Where this other attribute applies, it may be given instead of the required one. */
  orElse?: string;
  /** With this choice made, it is not required. */
  unless?: readonly [key: string, option: string];
  /** Optional, but worth showing before "More details". */
  isProminent?: true;
  /** One of the key facts on a list card. */
  onCard?: true;
  /** The name in a query, where it is not the key. */
  parameter?: string;
  /** An Ionicons name. */
  icon: string;
} & (
  | { type: 'make' | 'year' | 'month' | 'text' | 'district' }
  /** The `usual` values take one tap. */
  | { type: 'number'; min: number; max: number; unit?: Unit; usual?: readonly number[] }
  | { type: 'decimal'; min: number; max: number; unit?: Unit; usual?: readonly number[]; decimals: 1 | 2 }
  /** An ad has one option of a choice, and any number of features. */
  | { type: 'choice' | 'features'; options: readonly string[] }
);

const transport = { category: 'transport' } as const;
const vehicle = { ...transport, inVehicle: true } as const;
const property = { category: 'real-estate' } as const;
const features = { key: 'features', type: 'features', icon: 'checkmark' } as const;
const goodsType = {
  category: 'goods',
  key: 'type',
  type: 'choice',
  isProminent: true,
  icon: 'pricetag-outline',
} as const;

/** It is about the seller, so the form asks for it beside the phone and remembers it. */
export const SELLER_TYPE: Attribute = {
  key: 'sellerType',
  type: 'choice',
  icon: 'storefront-outline',
  options: ['private', 'business'],
};

// prettier-ignore
export const ATTRIBUTES: readonly Attribute[] = [
  { ...vehicle, key: 'make', type: 'make', isRequired: true, icon: 'ribbon-outline' },
  { ...vehicle, key: 'model', type: 'text', isProminent: true, icon: 'pricetag-outline' },
  { ...vehicle, key: 'year', type: 'year', isRequired: true, onCard: true, icon: 'calendar-outline' },
  { ...vehicle, key: 'mileageKm', parameter: 'mileage', type: 'number', min: 0, max: 9_999_999, unit: 'km',
    isRequired: true, orElse: 'engineHours', unless: ['body', 'trailer'], onCard: true, icon: 'speedometer-outline' },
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
  { ...transport, key: 'power', type: 'number', min: 1, max: 2500, unit: 'hp', icon: 'flash-outline' },
  { ...transport, only: ['cars'], key: 'colour', type: 'choice', icon: 'color-palette-outline',
    options: ['black', 'white', 'silver', 'grey', 'blue', 'red', 'green', 'yellow', 'orange', 'brown', 'other'] },
  { ...transport, only: ['cars'], key: 'doors', type: 'number', min: 1, max: 7, usual: [2, 3, 4, 5], icon: 'car-outline' },
  { ...transport, only: ['cars'], key: 'seats', type: 'number', min: 1, max: 12, usual: [2, 4, 5, 7], icon: 'people-outline' },
  { ...transport, only: ['trucks'], key: 'wheelFormula', type: 'choice', icon: 'git-network-outline',
    options: ['4x2', '4x4', '6x2', '6x4', '6x6', '8x2', '8x4', '8x6', '8x8', 'other'] },
  { ...transport, only: ['trucks'], key: 'axles', type: 'number', min: 1, max: 10, usual: [2, 3, 4, 5], icon: 'ellipsis-horizontal-outline' },
  { ...transport, only: ['trucks'], key: 'payload', type: 'number', min: 100, max: 500_000, unit: 'kg',
    onCard: true, icon: 'barbell-outline' },
  { ...transport, only: ['trucks'], key: 'grossWeight', type: 'number', min: 100, max: 500_000, unit: 'kg',
    usual: [3500, 7500, 12_000, 18_000, 26_000, 32_000, 40_000], icon: 'scale-outline' },
  { ...transport, only: ['machinery'], key: 'operatingWeight', type: 'number', min: 100, max: 1_000_000, unit: 'kg',
    onCard: true, icon: 'scale-outline' },
  { ...transport, only: ['trucks', 'buses'], key: 'emissionClass', type: 'choice', icon: 'leaf-outline',
    options: ['euro-1', 'euro-2', 'euro-3', 'euro-4', 'euro-5', 'euro-6', 'euro-7'] },
  { ...transport, key: 'condition', type: 'choice', icon: 'shield-checkmark-outline', options: ['new', 'used', 'for-parts'] },
  { ...transport, key: 'damage', type: 'choice', icon: 'bandage-outline', options: ['undamaged', 'damaged'] },
  { ...transport, key: 'inspectionUntil', type: 'month', icon: 'clipboard-outline' },
  { ...transport, key: 'previousOwners', type: 'number', min: 0, max: 30, usual: [1, 2, 3], icon: 'person-outline' },
  { ...transport, key: 'vat', type: 'choice', icon: 'receipt-outline', options: ['deductible', 'not-deductible'] },
  { ...transport, only: ['cars'], ...features,
    options: ['air-conditioning', 'navigation', 'cruise-control', 'parking-sensors', 'heated-seats', 'leather-seats', 'sunroof', 'tow-bar'] },
  { ...transport, only: ['trucks'], ...features,
    options: ['air-conditioning', 'cruise-control', 'retarder', 'sleeper-cab', 'parking-heater', 'tail-lift', 'loader-crane', 'tow-bar'] },
  { ...transport, only: ['buses'], ...features,
    options: ['air-conditioning', 'retarder', 'parking-heater', 'wheelchair-access', 'on-board-toilet', 'reclining-seats'] },
  { ...transport, only: ['moto'], ...features, options: ['abs', 'traction-control', 'heated-grips', 'panniers'] },
  { ...transport, only: ['machinery'], ...features, options: ['air-conditioning', 'enclosed-cab', 'quick-coupler', 'road-legal'] },

  { ...property, key: 'deal', type: 'choice', isRequired: true, onCard: true, icon: 'key-outline',
    options: ['sale', 'rent-month', 'rent-day'] },
  { ...property, only: ['flats', 'houses'], key: 'rooms', type: 'decimal', decimals: 1, min: 0, max: 50, usual: [0, 1, 2, 3, 4],
    isProminent: true, onCard: true, icon: 'bed-outline' },
  { ...property, key: 'area', type: 'decimal', decimals: 2, min: 1, max: 99_999_999, unit: 'm2',
    isProminent: true, onCard: true, icon: 'expand-outline' },
  { ...property, only: ['flats', 'rooms', 'commercial'], key: 'floor', type: 'number', min: 0, max: 200, icon: 'layers-outline' },
  { ...property, key: 'extraCosts', type: 'decimal', decimals: 2, min: 0, max: 999_999_999, unit: 'money', icon: 'receipt-outline' },
  { ...property, only: ['flats', 'houses', 'rooms', 'commercial'], ...features, isProminent: true,
    options: ['balcony', 'garden', 'lift', 'parking', 'furnished', 'fitted-kitchen', 'pets-allowed'] },

  { ...goodsType, only: ['electronics'], options: ['phones', 'computers', 'tv-audio', 'photo-video', 'gaming', 'appliances', 'other'] },
  { ...goodsType, only: ['home'], options: ['furniture', 'appliances', 'kitchenware', 'decor', 'lighting', 'heating', 'gardening', 'other'] },
  { ...goodsType, only: ['clothing'], options: ['womenswear', 'menswear', 'footwear', 'accessories', 'jewellery-watches', 'other'] },
  { ...goodsType, only: ['kids'], options: ['toys', 'kidswear', 'footwear', 'prams-seats', 'nursery', 'other'] },
  { ...goodsType, only: ['sports'], options: ['bicycles', 'fitness', 'camping', 'winter-sports', 'water-sports', 'ball-sports', 'other'] },
  { ...goodsType, only: ['vehicle-parts'], options: ['tyres-wheels', 'mechanical', 'bodywork', 'electrics', 'interior', 'accessories', 'other'] },
  { ...goodsType, only: ['books-music'], options: ['books', 'recordings', 'instruments', 'other'] },
  { category: 'goods', only: ['clothing', 'kids'], key: 'size', type: 'text', isProminent: true, onCard: true, icon: 'resize-outline' },
  { category: 'goods', key: 'condition', type: 'choice', isProminent: true, onCard: true, icon: 'shield-checkmark-outline',
    options: ['new', 'used', 'for-parts'] },

  { key: 'district', type: 'district', isProminent: true, icon: 'location-outline' },
  SELLER_TYPE,
];
