import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { importFeedFile } from '../modules/guide/feed/import-feed';
import { MAX_FEED_BYTES, MAX_FEED_MEGABYTES } from '../modules/guide/feed/read-feed';
import { API_PREFIX } from '../platform/http/openapi';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { submitForm } from '../platform/pages/forms';
import { Problem } from '../platform/problem';
import { LastImport } from './feed-parts';
import { finishWith, serveOffice } from './guard';
import { OfficeForm, OfficePage } from './layout';

const PATH = '/backoffice/feed';

const uploadSchema = z.object({ file: z.instanceof(Buffer).refine((bytes) => bytes.length > 0) });

export const feedPage: Routes = async (app, context) => {
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { files: 1, fields: 2, fileSize: MAX_FEED_BYTES },
  });
  await serveOffice(app, context);

  async function page(request: FastifyRequest) {
    const imports = await context.db.selectFrom('feedImports').selectAll().execute();
    return (
      <OfficePage request={request} section="Feed">
        <OfficeForm class="card stack" enctype="multipart/form-data">
          <div class="field">
            <label for="file">Feed file</label>
            <input id="file" name="file" type="file" required aria-describedby="file-remark" />
            <p id="file-remark" class="quiet small">
              The provider’s JSON (<a href={`${API_PREFIX}/feed/schema.json`}>schema</a>), or news as RSS,
              Atom or JSON Feed, up to {MAX_FEED_MEGABYTES} MB. Each section in the file replaces that
              section; news is added.
            </p>
          </div>
          <button class="button">Import</button>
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

  async function importUpload(body: unknown) {
    const { data } = uploadSchema.safeParse(body);
    if (!data) throw new Problem(400, 'validation', 'Choose a file that is not empty.');
    const { imported, skippedCount } = await importFeedFile(context, data.file, 'upload');
    return `Records imported: ${imported}. Skipped: ${skippedCount}.`;
  }

  app.get(PATH, async (request, reply) => sendPage(reply, await page(request)));

  app.post(PATH, (request, reply) =>
    submitForm(
      request,
      reply,
      () => page(request),
      async () => finishWith(reply, await importUpload(request.body), PATH),
    ),
  );
};
