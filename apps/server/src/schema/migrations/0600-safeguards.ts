export default `
  alter table photos add was_taken_down boolean not null default false;
  update photos set was_taken_down = true
    where id in (select photo_id from ad_photos join ad_moves using (ad_id) where move = 'take-down');

  alter table member_actions add subject text;

  alter table attempts add account text;
  create index on attempts (account);

  create index on members (id) where is_moderator;

  create table kept_bans (email_hash text primary key, sealed_reason text not null, banned_at timestamptz not null);
`;
