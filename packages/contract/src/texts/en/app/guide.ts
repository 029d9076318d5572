export const guide = {
  home: {
    sample: 'This is a sample city. Its news, places and events are made up.',
    today: 'Today’s events',
    savedDay: 'Events on {{date}}',
    noEvents: 'No events today. See all to choose another date.',
    news: 'Latest news',
    seeAll: 'See all: {{section}}',
  },
  banner: { mark: 'Ad', untitled: 'Learn more' },
  news: {
    title: 'News',
    empty: 'No news yet',
    emptyHint: 'Pull down to check again.',
    story: 'Story',
    source: 'Read on the news site',
  },
  promotions: {
    title: 'Promotions',
    until: 'Until {{date}}',
    empty: 'No offers right now',
    emptyHint: 'Try another category, or look again in a few days.',
  },
  leisure: {
    title: 'Leisure',
    empty: 'No recommendations yet',
    browse: 'Browse the directory',
  },
  reports: {
    title: 'Photo reports',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
    empty: 'No photo reports yet',
    emptyHint: 'Pictures from parties and city events will appear here.',
  },
  emergency: {
    title: 'Emergency numbers',
    hint: 'These numbers are saved on this device. You confirm before a call is placed.',
    empty: 'No emergency numbers have been published',
    emptyHint: 'In an emergency, dial your country’s emergency number.',
  },
} as const;
