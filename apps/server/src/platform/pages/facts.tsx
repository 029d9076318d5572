import type { City } from '@city-guide/contract/common/city';
import { translator } from '@city-guide/contract/texts/translator';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

export const formatMoment = (moment: Date, { locale, timeZone }: City) =>
  moment.toLocaleString(locale, { timeZone, dateStyle: 'medium', timeStyle: 'short' });

/** date-fns picks the unit, as a token such as `xHours`, and Intl words it in any language. */
function formatDistance(token: string, count: number) {
  const unit = token.slice(1, -1).toLowerCase();
  return count.toLocaleString(translator.language, { style: 'unit', unit, unitDisplay: 'long' });
}

export const formatDuration = (from: Date | number, to: Date) =>
  formatDistanceStrict(from, to, { locale: { formatDistance } });

export function FactList({ facts }: { facts: Record<string, string> }) {
  return (
    <dl class="facts">
      {Object.entries(facts).map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
