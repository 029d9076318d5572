/** A configured city, typed as an operator might. */
export const WARSAW = {
  CITY_NAME: 'Warszawa',
  CITY_CENTRE: '52.2297, 21.0122',
  CITY_TIME_ZONE: 'europe/warsaw',
  CITY_CURRENCY: 'pln',
  CITY_LOCALE: 'pl-PL',
  CITY_PHONE_REGION: 'pl',
};
