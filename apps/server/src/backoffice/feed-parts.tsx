import type { SkippedRecord } from '@city-guide/contract/guide/feed';
import type { Selectable } from 'kysely';
import { PULL_SETTINGS } from '../modules/guide/feed/pull';
import { formatMoment } from '../platform/pages/facts';
import type { Settings } from '../platform/settings';
import type { FeedKind, GuideTables } from '../schema/guide';
import { Panel } from './layout';

const TITLES = { provider: 'Provider feed', news: 'News feed' };
const SOURCES = {
  push: 'pushed to the API',
  upload: 'uploaded here',
  pull: 'pulled from the provider',
  command: 'imported on the command line',
};

function SkippedRecords({ records, total }: { records: SkippedRecord[]; total: number }) {
  return (
    <>
      <table class="changes">
        <thead>
          <tr>
            <th scope="col">Skipped record</th>
            <th scope="col">Cause</th>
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
      {total > records.length && <p class="quiet">{total - records.length} more are not listed.</p>}
    </>
  );
}

type Props = { kind: FeedKind; last?: Selectable<GuideTables['feedImports']>; settings: Settings };

export function LastImport({ kind, last, settings }: Props) {
  const setting = PULL_SETTINGS[kind];
  const url = settings[setting];
  return (
    <Panel title={TITLES[kind]}>
      <p class="quiet">
        {url
          ? `Pulled from ${new URL(url).host} every ${settings.FEED_PULL_MINUTES} min.`
          : `Not pulled on a timer. Set ${setting} for that.`}
      </p>
      <p>
        {last
          ? `Last import: ${formatMoment(last.finishedAt, settings.city)}, ${SOURCES[last.source]}.`
          : 'Nothing has been imported yet.'}
      </p>
      {last && (
        <p class={last.failure ? 'note danger' : undefined}>
          {last.failure ?? `${last.imported} imported, ${last.skippedCount} skipped.`}
        </p>
      )}
      {last && last.skippedCount > 0 && <SkippedRecords records={last.skipped} total={last.skippedCount} />}
    </Panel>
  );
}
