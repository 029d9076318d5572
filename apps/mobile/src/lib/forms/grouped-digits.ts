/** "40000" as "40,000". Anything but plain digits stays as typed, as do digits that the locale would replace. */
export function groupDigits(typed: string, formatNumber: (value: number) => string) {
  const grouped = /^\d+$/.test(typed) ? formatNumber(Number(typed)) : typed;
  return grouped.replace(/\D/g, '') === typed ? grouped : typed;
}

const lacksOneOf = (shorter: string, longer: string) =>
  [...longer].some((_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter);

/** One key pressed in a grouped number drops the grouping, or Backspace would leave "40,00", which is forty. */
export function ungroupEdit(grouped: string, edited: string) {
  const [separator] = /\D/.exec(grouped) ?? [];
  const isOneKey = lacksOneOf(edited, grouped) || lacksOneOf(grouped, edited);
  return separator && isOneKey ? edited.replaceAll(separator, '') : edited;
}
