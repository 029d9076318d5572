import type { City } from '@city-guide/contract/common/city';

export const formatMoment = (moment: Date, { locale, timeZone }: City) =>
  moment.toLocaleString(locale, { timeZone, dateStyle: 'medium', timeStyle: 'short' });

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
