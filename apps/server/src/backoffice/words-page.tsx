import { textField } from '@city-guide/contract/common/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { recordAction } from '../modules/members/audit/trail';
import { readWordList, WORD_LIST } from '../modules/moderation/flags';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { LabelledInput, submitForm } from '../platform/pages/forms';
import { parseOrRefuse } from '../platform/problem';
import { writeStoredValue } from '../platform/stored-values';
import { say } from '../platform/texts';
import { finishWith } from './guard';
import { OfficeForm, OfficePage } from './layout';

const PATH = '/backoffice/words';

const formSchema = z.object({ words: textField({ max: 10_000, multiline: true }) });

export const wordsPage: Routes = (app, context) => {
  const page = async (request: FastifyRequest) => (
    <OfficePage request={request} section="words" title={say('office:words.title')}>
      <p class="quiet">{say('office:words.lead')}</p>
      <OfficeForm class="card stack">
        <LabelledInput
          name="words"
          label={say('office:words.label')}
          hint={say('office:words.hint')}
          rows={12}
          value={(await readWordList(context)).join('\n')}
        />
        <button class="button">{say('office:words.save')}</button>
      </OfficeForm>
    </OfficePage>
  );

  app.get(PATH, async (request, reply) => sendPage(reply, await page(request)));

  app.post(PATH, { bodyLimit: 256 * 1024 }, (request, reply) =>
    submitForm(
      request,
      reply,
      () => page(request),
      async () => {
        const lines = parseOrRefuse(formSchema, request.body).words.split('\n');
        const words = [...new Set(lines.map((line) => line.trim()).filter(Boolean))];
        await context.db.transaction().execute(async (trx) => {
          await writeStoredValue(trx, WORD_LIST, words.join('\n'));
          const { moderatorId } = request.office;
          await recordAction(trx, {
            at: context.clock.now(),
            action: 'word-list',
            moderatorId,
            detail: say('office:audit.wordCount', { count: words.length }),
          });
        });
        return finishWith(reply, say('office:words.saved'), PATH);
      },
    ),
  );
};
