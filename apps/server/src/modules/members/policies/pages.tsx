import { readFile } from 'node:fs/promises';
import type { Context } from '../../../platform/context';
import type { Routes } from '../../../platform/module';
import { NarrowPage, sendPage } from '../../../platform/pages/document';
import { servePages } from '../../../platform/pages/scope';
import { packagePath } from '../../../platform/paths';

/** Plain text: blank lines part paragraphs, and a line that starts with `#` is a heading. */
async function readParagraphs(file: string) {
  const blocks = (await readFile(file, 'utf8'))
    .split(/^(#.*)$|\n\s*\n/m)
    .flatMap((block) => block?.trim() || []);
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
    : ['  Set CONTACT_EMAIL: the app stores require a published contact.'];

/** The terms and the operator's contact. Their files are read on each request, so an edit needs no restart. */
export const policyPages: Routes = async (app, context) => {
  const { city, TERMS_FILE, CONTACT_FILE, CONTACT_EMAIL } = context.settings;
  await servePages(app, context);

  app.get('/terms', async (_request, reply) =>
    sendPage(
      reply,
      <NarrowPage site={city.name} title="Terms and privacy">
        <div class="card stack">
          {await readParagraphs(TERMS_FILE ?? packagePath('apps/server/assets/terms.txt'))}
        </div>
        <nav class="links">
          <a href="/contact">Contact</a>
          <a href="/account/delete">Delete account</a>
        </nav>
      </NarrowPage>,
    ),
  );

  app.get('/contact', async (_request, reply) =>
    sendPage(
      reply,
      <NarrowPage site={city.name} title="Contact">
        <div class="card stack">
          {CONTACT_FILE && (await readParagraphs(CONTACT_FILE))}
          {CONTACT_EMAIL && (
            <p>
              Write to <a href={`mailto:${CONTACT_EMAIL}`}>{CONTACT_EMAIL}</a>.
            </p>
          )}
          {!CONTACT_FILE && !CONTACT_EMAIL && (
            <p>The operator of this guide has not published a contact yet.</p>
          )}
          <p class="quiet">To tell the moderators about a post, use Report on the post itself.</p>
        </div>
      </NarrowPage>,
    ),
  );
};
