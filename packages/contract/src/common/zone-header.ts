/** Every reply of the API names the city's time zone, so that its times can be shown without asking for the city. */
export const ZONE_HEADER = 'city-time-zone';
