/** Why a feed, one of its sections or one of its records was not imported. */
export const feed = {
  file: {
    tooLarge: 'The feed is over {{megabytes}} MB.',
    empty: 'The feed has no content.',
    noVersion: 'A provider feed is a JSON object with "version": 1.',
    unreadable: {
      provider: 'The feed cannot be read as JSON: {{cause}}',
      news: 'The feed cannot be read as RSS, Atom or JSON Feed: {{cause}}',
    },
  },
  pull: {
    status: 'The provider answered with status {{status}}.',
    timeout: 'The provider did not send the feed within {{seconds}} s.',
    unreachable: 'The provider could not be reached, or broke off.',
  },
  section: {
    unknown: 'No such section. They are {{sections}}',
    notList: 'A section is a list of records',
    tooLong: 'This section holds {{count}} records; the limit is {{max}}',
  },
  record: {
    unknownId: '{{field}}: There is no "{{id}}" among the {{section}}',
    repeatedId: '{{record}} has the same id',
    reversedTimes: '{{field}}: The end is before the start',
    id: 'Give an id, as text or a whole number',
    date: 'Give a date such as 2027-01-31',
    year: 'Give a year from 1900 to 2999',
    clockTime: 'Give a time such as 09:00',
    closingTime: 'Give a time such as 18:00',
    phone: 'Give a number to dial',
    weekday: 'Give a weekday from 0 (Sunday) to 6',
    address: 'Give a full http or https address',
    moment: 'Give a time such as 2027-01-31T19:30:00+01:00',
    reversedDays: 'The last day is before the first',
    reversedTemperatures: 'The highest temperature is below the lowest',
  },
} as const;
