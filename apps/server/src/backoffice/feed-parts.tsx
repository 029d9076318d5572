import type { City } from '@city-guide/contract/common/city';
import type { SkippedRecord } from '@city-guide/contract/guide/import-report';
import type { Selectable } from 'kysely';
import type { Hold } from '../modules/guide/feed/held-feed';
import { PULL_SETTINGS } from '../modules/guide/feed/pull';
import { formatMoment } from '../platform/pages/facts';
import type { Settings } from '../platform/settings';
import { say } from '../platform/texts';
import type { FeedKind, GuideTables } from '../schema/guide';
import { OfficeForm, Panel } from './layout';

function Faults({ heading, records, total }: { heading: string; records: SkippedRecord[]; total: number }) {
  if (total === 0) return null;
  return (
    <>
      <table class="changes">
        <thead>
          <tr>
            <th scope="col">{heading}</th>
            <th scope="col">{say('office:feed.cause')}</th>
          </tr>
        </thead>
        <tbody>
          {records.map(({ path, id, reason }) => (
            <tr key={path}>
              <td>
                {path}
                <p class="quiet small">{id}</p>
              </td>
              <td>{reason}</td>
            </tr>
          ))}
        </tbody>
      </table>
      {total > records.length && (
        <p class="quiet">{say('office:feed.unlisted', { count: total - records.length })}</p>
      )}
    </>
  );
}

type Props = { kind: FeedKind; last?: Selectable<GuideTables['feedImports']>; settings: Settings };

export function LastImport({ kind, last, settings }: Props) {
  const setting = PULL_SETTINGS[kind];
  const url = settings[setting];
  return (
    <Panel title={say(`office:feed.kind.${kind}`)}>
      <p class="quiet">
        {url
          ? say('office:feed.pulled', { host: new URL(url).host, minutes: settings.FEED_PULL_MINUTES })
          : say('office:feed.notPulled', { setting })}
      </p>
      <p>
        {last
          ? say(`office:feed.last.${last.source}`, { time: formatMoment(last.finishedAt, settings.city) })
          : say('office:feed.never')}
      </p>
      {last && (
        <p class={last.failure ? 'note danger' : undefined}>
          {last.failure ?? say('office:feed.counts', { imported: last.imported, skipped: last.skippedCount })}
        </p>
      )}
      {last && (
        <Faults heading={say('office:feed.skippedRecord')} records={last.skipped} total={last.skippedCount} />
      )}
      {last && (
        <Faults heading={say('office:feed.droppedField')} records={last.dropped} total={last.droppedCount} />
      )}
    </Panel>
  );
}

export function HeldFeed({ hold, action, city }: { hold: Hold; action: string; city: City }) {
  return (
    <Panel title={say('office:feed.held.title')}>
      <p class="note warning">
        {say('office:feed.held.lead', { time: formatMoment(new Date(hold.at), city) })}
      </p>
      <ul class="lines">
        {hold.sections.map((held) => (
          <li key={held.section}>{say('feed:section.loss', held)}</li>
        ))}
      </ul>
      <OfficeForm action={action}>
        <input type="hidden" name="digest" value={hold.digest} />
        <button class="button danger">{say('office:feed.held.action')}</button>
      </OfficeForm>
    </Panel>
  );
}
