/** The engine's own formatter, which knows every locale. The polyfill that replaces it knows only English. */
export const SystemDateFormat = Intl.DateTimeFormat;
