import type { ImportReport } from '@city-guide/contract/guide/import-report';
import { API_PREFIX } from '@city-guide/contract/routes/route';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readHold } from '../modules/guide/feed/held-feed';
import { allowHeldRemoval, importFeed, refuseFailure } from '../modules/guide/feed/import-feed';
import { MAX_FEED_BYTES, MAX_FEED_MEGABYTES } from '../modules/guide/feed/reading/limits';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { submitForm } from '../platform/pages/forms';
import { richText } from '../platform/pages/rich-text';
import { parseOrRefuse, Problem } from '../platform/problem';
import { say } from '../platform/texts';
import { HeldFeed, LastImport } from './feed-parts';
import { finishWith, serveOffice } from './guard';
import { OfficeForm, OfficePage } from './layout';

const PATH = '/backoffice/feed';
const REMOVAL_PATH = `${PATH}/allow-removal`;

const uploadSchema = z.object({ file: z.instanceof(Buffer).refine((bytes) => bytes.length > 0) });
const removalSchema = z.object({ digest: z.string() });

function outcomeOf(report: ImportReport) {
  refuseFailure(report);
  return say('office:feed.done', { imported: report.imported, skipped: report.skippedCount });
}

export const feedPage: Routes = async (app, context) => {
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { files: 1, fields: 2, fileSize: MAX_FEED_BYTES },
  });
  await serveOffice(app, context);

  async function page(request: FastifyRequest) {
    const imports = await context.db.selectFrom('feedImports').selectAll().execute();
    const hold = await readHold(context.db);
    return (
      <OfficePage request={request} section="feed">
        {hold && <HeldFeed hold={hold} action={REMOVAL_PATH} city={context.settings.city} />}
        <OfficeForm action={PATH} class="card stack" enctype="multipart/form-data">
          <div class="field">
            <label for="file">{say('office:feed.file')}</label>
            <input id="file" name="file" type="file" required aria-describedby="file-remark" />
            <p id="file-remark" class="quiet small">
              {richText('office:feed.hint', {
                link: (words) => <a href={`${API_PREFIX}/feed/schema.json`}>{words}</a>,
                megabytes: MAX_FEED_MEGABYTES,
              })}
            </p>
          </div>
          <button class="button">{say('office:feed.action')}</button>
        </OfficeForm>
        {(['provider', 'news'] as const).map((kind) => (
          <LastImport
            key={kind}
            kind={kind}
            last={imports.find((row) => row.kind === kind)}
            settings={context.settings}
          />
        ))}
      </OfficePage>
    );
  }

  function importUpload({ body, office }: FastifyRequest) {
    const { data } = uploadSchema.safeParse(body);
    if (!data) throw new Problem(400, 'validation', say('office:feed.emptyFile'));
    return importFeed(context, { source: 'upload', moderatorId: office.moderatorId }, () => ({
      bytes: data.file,
    }));
  }

  const allowRemoval = ({ body, office }: FastifyRequest) =>
    allowHeldRemoval(context, parseOrRefuse(removalSchema, body).digest, office.moderatorId);

  app.get(PATH, async (request, reply) => sendPage(reply, await page(request)));

  for (const [path, runImport] of Object.entries({ [PATH]: importUpload, [REMOVAL_PATH]: allowRemoval }))
    app.post(path, (request, reply) =>
      submitForm(
        request,
        reply,
        () => page(request),
        async () => finishWith(reply, outcomeOf(await runImport(request)), PATH),
      ),
    );
};
