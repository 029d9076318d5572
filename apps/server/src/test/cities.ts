/** A configured city, typed as an operator might. */
export const WARSAW = {
  CITY_NAME: 'Warszawa',
  CITY_CENTRE: '52.2297, 21.0122',
  CITY_TIME_ZONE: 'europe/warsaw',
  CITY_CURRENCY: 'pln',
  CITY_LOCALE: 'pl-PL',
  CITY_PHONE_REGION: 'pl',
};

export const BERLIN = {
  CITY_NAME: 'Berlin',
  CITY_CENTRE: '52.52,13.405',
  CITY_TIME_ZONE: 'Europe/Berlin',
  CITY_CURRENCY: 'EUR',
  CITY_LOCALE: 'de-DE',
  CITY_PHONE_REGION: 'DE',
};
