/** "40000" as "40,000". Anything but plain digits stays as typed, as do digits that the locale would replace. */
export function groupDigits(typed: string, formatNumber: (value: number) => string) {
  const grouped = /^\d+$/.test(typed) ? formatNumber(Number(typed)) : typed;
  return grouped.replace(/\D/g, '') === typed ? grouped : typed;
}

const extraKeyIn = (longer: string, shorter: string) =>
  longer.split('').findIndex((_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter);

/**
 * One key pressed in a grouped number drops the grouping, or Backspace would leave "40,00", which is forty.
 * The key itself stays, also when it is the separator.
 */
export function ungroupEdit(grouped: string, edited: string) {
  const [separator = ''] = /\D/.exec(grouped) ?? [];
  const plain = (text: string) => text.replaceAll(separator, '');
  const at = extraKeyIn(edited, grouped);
  if (at >= 0) return plain(edited.slice(0, at)) + edited.charAt(at) + plain(edited.slice(at + 1));
  return extraKeyIn(grouped, edited) >= 0 ? plain(edited) : edited;
}
