import { defineTexts } from '../common/texts';
import type { Attribute, Unit } from './catalogue';

// prettier-ignore
const english: Record<string, string> = {
  'category.transport': 'Transport', 'category.real-estate': 'Real estate', 'category.goods': 'Goods', 'category.services': 'Services',

  'subcategory.cars': 'Cars', 'subcategory.trucks': 'Trucks', 'subcategory.buses': 'Buses', 'subcategory.moto': 'Motorcycles',
  'subcategory.machinery': 'Special machinery', 'subcategory.flats': 'Flats', 'subcategory.houses': 'Houses',
  'subcategory.rooms': 'Rooms', 'subcategory.land': 'Land', 'subcategory.commercial': 'Commercial',
  'subcategory.electronics': 'Electronics', 'subcategory.home': 'Home and garden', 'subcategory.clothing': 'Clothing',
  'subcategory.kids': 'Kids', 'subcategory.sports': 'Sports', 'subcategory.vehicle-parts': 'Vehicle parts',
  'subcategory.repair': 'Repair', 'subcategory.moving': 'Moving', 'subcategory.cleaning': 'Cleaning',
  'subcategory.tutoring': 'Tutoring', 'subcategory.beauty': 'Beauty', 'subcategory.other': 'Other',

  'unit.km': 'km', 'unit.cc': 'cc', 'unit.hp': 'hp', 'unit.kg': 'kg', 'unit.t': 't', 'unit.h': 'h', 'unit.m2': 'm²',

  'price.free': 'Free', 'price.on-request': 'Price on request', 'price.rent-month': '{{price}} a month', 'price.rent-day': '{{price}} a day',

  // An attribute's label is its key. `key.value` is one value, and `key.count` a number that needs a noun.
  other: 'Other',
  make: 'Make', model: 'Model', year: 'Year', mileageKm: 'Mileage', engineHours: 'Engine hours',
  body: 'Body', 'body.hatchback': 'Hatchback', 'body.saloon': 'Saloon', 'body.estate': 'Estate', 'body.suv': 'SUV',
  'body.coupe': 'Coupé', 'body.convertible': 'Convertible', 'body.mpv': 'MPV', 'body.pickup': 'Pickup',
  'body.tractor-unit': 'Tractor unit', 'body.tipper': 'Tipper', 'body.box': 'Box', 'body.van': 'Van', 'body.flatbed': 'Flatbed',
  'body.curtainsider': 'Curtainsider', 'body.refrigerated': 'Refrigerated', 'body.tanker': 'Tanker', 'body.mixer': 'Concrete mixer',
  'body.chassis': 'Chassis', 'body.trailer': 'Trailer',
  type: 'Type', 'type.minibus': 'Minibus', 'type.city-bus': 'City bus', 'type.coach': 'Coach', 'type.school-bus': 'School bus',
  'type.double-decker': 'Double-decker', 'type.road': 'Road', 'type.sport': 'Sport', 'type.touring': 'Touring',
  'type.cruiser': 'Cruiser', 'type.off-road': 'Off-road', 'type.scooter': 'Scooter', 'type.quad': 'Quad',
  'type.excavator': 'Excavator', 'type.loader': 'Loader', 'type.tractor': 'Tractor', 'type.forklift': 'Forklift',
  'type.crane': 'Crane', 'type.bulldozer': 'Bulldozer', 'type.roller': 'Roller', 'type.harvester': 'Harvester',
  seats: 'Seats', 'seats.count': '{{number}} seats', 'seats.1': '1 seat',
  fuel: 'Fuel', 'fuel.petrol': 'Petrol', 'fuel.diesel': 'Diesel', 'fuel.hybrid': 'Hybrid', 'fuel.electric': 'Electric', 'fuel.gas': 'LPG or CNG',
  gearbox: 'Gearbox', 'gearbox.manual': 'Manual', 'gearbox.automatic': 'Automatic',
  drive: 'Drive', 'drive.front': 'Front-wheel', 'drive.rear': 'Rear-wheel', 'drive.all': 'All-wheel',
  engineSize: 'Engine size', power: 'Power',
  colour: 'Colour', 'colour.black': 'Black', 'colour.white': 'White', 'colour.silver': 'Silver', 'colour.grey': 'Grey',
  'colour.blue': 'Blue', 'colour.red': 'Red', 'colour.green': 'Green', 'colour.yellow': 'Yellow', 'colour.orange': 'Orange', 'colour.brown': 'Brown',
  axles: 'Axles', payload: 'Payload', grossWeight: 'Gross weight', operatingWeight: 'Operating weight',
  emissionClass: 'Emission class', 'emissionClass.euro-1': 'Euro 1', 'emissionClass.euro-2': 'Euro 2', 'emissionClass.euro-3': 'Euro 3',
  'emissionClass.euro-4': 'Euro 4', 'emissionClass.euro-5': 'Euro 5', 'emissionClass.euro-6': 'Euro 6', 'emissionClass.euro-7': 'Euro 7',
  condition: 'Condition', 'condition.new': 'New', 'condition.used': 'Used', 'condition.for-parts': 'For parts',
  deal: 'Deal', 'deal.sale': 'For sale', 'deal.rent-month': 'To rent', 'deal.rent-day': 'To rent by the day',
  rooms: 'Rooms', 'rooms.count': '{{number}} rooms', 'rooms.0': 'Studio', 'rooms.1': '1 room',
  area: 'Area', floor: 'Floor', 'floor.0': 'Ground floor', district: 'District',
};

export const sayCatalogue = defineTexts('catalogue', english);

export const hasLabel = (key: string) => Object.hasOwn(english, key);

export const categoryLabel = (category: string) => sayCatalogue(`category.${category}`);
export const subcategoryLabel = (subcategory: string) => sayCatalogue(`subcategory.${subcategory}`);
export const attributeLabel = ({ key }: Attribute) => sayCatalogue(key);
export const unitLabel = (unit: Unit | 't') => sayCatalogue(`unit.${unit}`);
export const optionLabel = ({ key }: Attribute, option: string) =>
  sayCatalogue(option === 'other' ? option : `${key}.${option}`);
