import { textField } from '@city-guide/contract/common/fields';
import { idParamsSchema } from '@city-guide/contract/common/paging';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readTrail } from '../modules/members/audit/trail';
import type { PostKind } from '../modules/members/posts/post-kind';
import { findInOrder, POST_KINDS } from '../modules/moderation/kinds';
import { handOutResetLink } from '../modules/moderation/password-links';
import { MAX_RESULTS, type MemberRow } from '../modules/moderation/search';
import { setBan, setModerator } from '../modules/moderation/standing';
import type { Context } from '../platform/context';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { FactList } from '../platform/pages/facts';
import { LabelledInput, submitForm } from '../platform/pages/forms';
import { parseOrRefuse } from '../platform/problem';
import { say } from '../platform/texts';
import { finishWith } from './guard';
import { NothingHere, OfficeForm, OfficePage, Panel } from './layout';
import {
  findMember,
  mailFailureNotes,
  memberAddress,
  MemberBadges,
  recordOf,
  TrailLines,
} from './member-parts';
import { PostRows } from './post-parts';
import { reportRecord } from './report-parts';

const PATH = '/backoffice/members/:id';

const formSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('ban'), reason: textField({ min: 1, max: 500, multiline: true }) }),
  z.object({ action: z.enum(['unban', 'add-moderator', 'remove-moderator', 'reset-link']) }),
]);

const ActionForm = ({
  action,
  children,
}: {
  action: z.output<typeof formSchema>['action'];
  children: string;
}) => (
  <OfficeForm class="stack">
    <button class="button plain" name="action" value={action}>
      {children}
    </button>
  </OfficeForm>
);

function StandingForms({ member }: { member: MemberRow }) {
  if (member.isModerator)
    return <ActionForm action="remove-moderator">{say('office:member.removeModerator')}</ActionForm>;
  if (member.bannedAt) return <ActionForm action="unban">{say('office:member.unban')}</ActionForm>;
  return (
    <>
      <OfficeForm class="stack">
        <LabelledInput
          name="reason"
          label={say('office:member.banReason')}
          hint={say('office:member.banHint')}
          rows={2}
          required
        />
        <button class="button danger" name="action" value="ban">
          {say('office:member.ban')}
        </button>
      </OfficeForm>
      <ActionForm action="add-moderator">{say('office:member.addModerator')}</ActionForm>
    </>
  );
}

async function postsBy(context: Context, kind: PostKind, memberId: string) {
  const { db } = context;
  const rows = await db
    .selectFrom(kind.all(db).as('post'))
    .select('id')
    .where('authorId', '=', memberId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_RESULTS)
    .execute();
  if (rows.length === 0) return [];
  return (
    <section key={kind.type} class="stack">
      <h2>{say(`moderation:kinds.${kind.type}`)}</h2>
      <PostRows
        type={kind.type}
        posts={await findInOrder(
          context,
          kind,
          rows.map(({ id }) => id),
        )}
      />
    </section>
  );
}

export const memberPage: Routes = (app, context) => {
  const { db, settings } = context;
  const schema = { params: idParamsSchema };

  async function page(request: FastifyRequest, member: MemberRow, resetLink?: string) {
    const posts = (await Promise.all(POST_KINDS.map((kind) => postsBy(context, kind, member.id)))).flat();
    const { items: trail } = await readTrail(db, { memberId: member.id });
    return (
      <OfficePage request={request} section="members" title={member.displayName}>
        <p class="row quiet">
          {member.email} <MemberBadges member={member} />
        </p>
        {member.banReason && <p class="note danger prose">{member.banReason}</p>}
        {await mailFailureNotes(context, member.id)}
        {resetLink && (
          <Panel title={say('office:member.linkTitle')}>
            <LabelledInput
              name="link"
              label={say('office:member.linkLabel')}
              hint={say('office:member.linkHint')}
              value={resetLink}
            />
          </Panel>
        )}
        <div class="columns">
          <div class="stack">
            {posts.length > 0 ? posts : <NothingHere>{say('office:member.noPosts')}</NothingHere>}
          </div>
          <div class="stack">
            <Panel title={say('office:member.account')}>
              <StandingForms member={member} />
              <ActionForm action="reset-link">{say('office:member.issueLink')}</ActionForm>
            </Panel>
            <Panel title={say('office:member.record')}>
              <FactList facts={await recordOf(context, member)} />
              <TrailLines entries={trail} city={settings.city} />
            </Panel>
            {await reportRecord(context, member.id)}
          </div>
        </div>
      </OfficePage>
    );
  }

  app.get(PATH, { schema }, async (request, reply) =>
    sendPage(reply, await page(request, await findMember(context, request.params.id))),
  );

  app.post(PATH, { schema }, async (request, reply) => {
    const member = await findMember(context, request.params.id);
    const act = { memberId: member.id, moderatorId: request.office.moderatorId };
    return submitForm(
      request,
      reply,
      () => page(request, member),
      async () => {
        const form = parseOrRefuse(formSchema, request.body);
        const { action } = form;
        if (action === 'reset-link') {
          const link = await handOutResetLink(context, member, act.moderatorId);
          return sendPage(reply, await page(request, member, link));
        }
        if (action === 'ban' || action === 'unban')
          await setBan(context, act, action === 'ban' ? form.reason : null);
        else await setModerator(context, act, action === 'add-moderator');
        return finishWith(
          reply,
          say(`office:done.${action}`, { name: member.displayName }),
          memberAddress(member.id),
        );
      },
    );
  });
};
