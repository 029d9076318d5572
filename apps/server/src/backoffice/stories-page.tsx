import type { City } from '@city-guide/contract/common/city';
import { blankable, textField } from '@city-guide/contract/common/fields';
import { cursorSchema, idParamsSchema } from '@city-guide/contract/common/paging';
import { hideStorySchema, showStorySchema } from '@city-guide/contract/guide/news';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { listAllStories, setStoryHidden, type ListedStory } from '../modules/guide/news/retraction';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { formatMoment } from '../platform/pages/facts';
import { LabelledInput, submitForm } from '../platform/pages/forms';
import { parseOrRefuse } from '../platform/problem';
import { say } from '../platform/texts';
import { finishWith } from './guard';
import { NothingHere, OfficeForm, OfficePage } from './layout';

const PATH = '/backoffice/news';

const querySchema = z.object({ q: blankable(textField({ max: 200 })), cursor: cursorSchema });
const formSchema = z.discriminatedUnion('change', [
  hideStorySchema.extend({ ...idParamsSchema.shape, change: z.literal('hide') }),
  showStorySchema.extend({ ...idParamsSchema.shape, change: z.literal('show') }),
]);

function StoryEntry({ story, city }: { story: ListedStory; city: City }) {
  const change = story.isHidden ? 'show' : 'hide';
  return (
    <li class="card stack">
      <div>
        <h2>{story.title}</h2>
        <p class="quiet small">
          {formatMoment(story.publishedAt, city)}{' '}
          {story.isHidden && <span class="badge danger">{say('office:news.hidden')}</span>}
        </p>
      </div>
      <details class="stack">
        <summary class="button plain">{say(`office:news.${change}.open`)}</summary>
        <OfficeForm class="stack">
          <input type="hidden" name="id" value={story.id} />
          <input type="hidden" name="change" value={change} />
          <label class="field">
            <strong class="small">{say('office:news.reason')}</strong>
            <input type="text" name="reason" maxlength={500} required={!story.isHidden} />
          </label>
          <button class="button">{say(`office:news.${change}.action`)}</button>
        </OfficeForm>
      </details>
    </li>
  );
}

export const storiesPage: Routes = (app, context) => {
  async function page(request: FastifyRequest) {
    const { q = '', cursor } = parseOrRefuse(querySchema, request.query);
    const { items, nextCursor } = await listAllStories(context.db, q, cursor);
    return (
      <OfficePage request={request} section="news">
        <form class="search" role="search">
          <LabelledInput name="q" type="search" label={say('office:news.search')} value={q} />
          <button class="button">{say('office:search.action')}</button>
        </form>
        {items.length === 0 ? (
          <NothingHere>{say(q ? 'office:news.noMatch' : 'office:news.empty')}</NothingHere>
        ) : (
          <ul class="entries">
            {items.map((story) => (
              <StoryEntry key={story.id} story={story} city={context.settings.city} />
            ))}
          </ul>
        )}
        {nextCursor && (
          <a class="button plain" href={`?${new URLSearchParams({ q, cursor: nextCursor })}`}>
            {say('office:news.older')}
          </a>
        )}
      </OfficePage>
    );
  }

  app.get(PATH, async (request, reply) => sendPage(reply, await page(request)));

  app.post(PATH, (request, reply) =>
    submitForm(
      request,
      reply,
      () => page(request),
      async () => {
        const { id, change, reason } = parseOrRefuse(formSchema, request.body);
        const { moderatorId } = request.office;
        await setStoryHidden(context, { id, isHidden: change === 'hide', reason, moderatorId });
        return finishWith(reply, say(`office:news.${change}.done`), request.url);
      },
    ),
  );
};
