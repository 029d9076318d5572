const squeezed = (field: string) =>
  `regexp_replace(lower(left(content->>'${field}', 200)), '[[:space:][:punct:]]+', '', 'g')`;
const OPENING = `left(${squeezed('description')}, 100)`;

export default `
  drop index ads_md5_idx;
  create function ad_text_key(content jsonb) returns text language sql immutable as $$
    select case when length(content->>'description') >= 60 then md5(${OPENING}) end $$;
  create function ad_offer_key(content jsonb) returns text language sql immutable as $$
    select md5(${squeezed('title')} || ${OPENING} || coalesce(content->>'vehicle', '') || (content->>'attributes')) $$;
  create index on ads (ad_text_key(content), created_at);
  create index on ads (ad_offer_key(content));

  create index on ads ((content->>'phone'));
  create index on vacancies (phone);
  create index on resumes (phone);

  alter table photos drop digest, add fingerprint bit(64), add likeness text;
  create index on photos (substring(fingerprint, 1, 22));
  create index on photos (substring(fingerprint, 23, 21));
  create index on photos (substring(fingerprint, 44, 21));
  create index on photos (likeness);

  create table marks (
    hash text not null,
    kind text not null,
    member_id text references members on delete set null,
    post_id text
  );
  create index on marks (hash);
  create index on marks (member_id);
  create index on marks (post_id);
`;
