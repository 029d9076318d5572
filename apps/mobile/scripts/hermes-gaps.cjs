// What Node and browsers have and Hermes lacks. `Intl.PluralRules` is not listed, since the app brings its own.
const of = (object, ...properties) => properties.map((property) => ({ object, property }));

/** In the form of ESLint's `no-restricted-properties`. */
const HERMES_GAPS = [
  { property: 'toSorted' },
  ...of('Object', 'groupBy'),
  ...of('Map', 'groupBy'),
  ...of('Array', 'fromAsync'),
  ...of('Iterator', 'from'),
  ...of('Intl', 'DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'),
];

/** Calls that a library guards, or that the app never reaches. */
const HARMLESS = {
  immer: ['Iterator.from'],
  // The first is guarded. The others serve the formats `list` and `relativetime`, which no text uses.
  i18next: ['Intl.Locale', 'Intl.ListFormat', 'Intl.RelativeTimeFormat'],
};

/** The gaps that a bundled module calls. */
function gapsIn(path, source) {
  const library = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1];
  return HERMES_GAPS.map(({ object = '', property }) => `${object}.${property}`).filter(
    (gap) => source.includes(`${gap}(`) && !HARMLESS[library]?.includes(gap),
  );
}

module.exports = { HERMES_GAPS, gapsIn };
