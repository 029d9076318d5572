import { readFile } from 'node:fs/promises';
import type { Context } from '../../../platform/context';
import type { Routes } from '../../../platform/module';
import { NarrowPage, sendPage } from '../../../platform/pages/document';
import { richText } from '../../../platform/pages/rich-text';
import { servePages } from '../../../platform/pages/scope';
import { say } from '../../../platform/texts';

/** Plain text: blank lines part paragraphs, and a line that starts with `#` is a heading. */
function paragraphsOf(text: string) {
  const blocks = text.split(/^(#.*)$|\n\s*\n/m).flatMap((block) => block?.trim() || []);
  return blocks.map((block) =>
    block.startsWith('#') ? (
      <h2 key={block}>{block.replace(/^#+\s*/, '')}</h2>
    ) : (
      <p key={block} class="prose">
        {block}
      </p>
    ),
  );
}

/** Lines for the operator of a real city. */
export const contactNotes = ({ settings: { city, CONTACT_EMAIL, CONTACT_FILE } }: Context) =>
  city.isSample || CONTACT_EMAIL || CONTACT_FILE
    ? []
    : // eslint-disable-next-line no-restricted-syntax -- for the operator
      ['  Set CONTACT_EMAIL: the app stores require a published contact.'];

/** The terms and the operator's contact. Their files are read on each request, so an edit needs no restart. */
export const policyPages: Routes = async (app, context) => {
  const { TERMS_FILE, CONTACT_FILE, CONTACT_EMAIL } = context.settings;
  await servePages(app, context);

  app.get('/terms', async (_request, reply) =>
    sendPage(
      reply,
      <NarrowPage site={context.site} title={say('pages:terms.title')}>
        <div class="card stack">
          {paragraphsOf(TERMS_FILE ? await readFile(TERMS_FILE, 'utf8') : say('pages:terms.text'))}
        </div>
        <nav class="links">
          <a href="/contact">{say('pages:contact.title')}</a>
          <a href="/account/delete">{say('pages:terms.deleteAccount')}</a>
        </nav>
      </NarrowPage>,
    ),
  );

  app.get('/contact', async (_request, reply) =>
    sendPage(
      reply,
      <NarrowPage site={context.site} title={say('pages:contact.title')}>
        <div class="card stack">
          {CONTACT_FILE && paragraphsOf(await readFile(CONTACT_FILE, 'utf8'))}
          {CONTACT_EMAIL && (
            <p>
              {richText('pages:contact.write', {
                email: <a href={`mailto:${CONTACT_EMAIL}`}>{CONTACT_EMAIL}</a>,
              })}
            </p>
          )}
          {!CONTACT_FILE && !CONTACT_EMAIL && <p>{say('pages:contact.none')}</p>}
          <p class="quiet">{say('pages:contact.reportHint')}</p>
        </div>
      </NarrowPage>,
    ),
  );
};
