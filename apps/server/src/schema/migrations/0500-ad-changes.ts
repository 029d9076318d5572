export default `
  drop table listings, listing_cards, listing_counts, listing_words, listing_spellings, listing_cells, listing_signature;
  drop function tally_listings;

  create index on ads (position) where status = 'active';

  create table ad_changes (number bigint generated always as identity primary key, ad_id text not null);
  comment on table ad_changes is 'derived';
  -- A reader knows that it has missed nothing while the last entry that it read is still there.
  insert into ad_changes (ad_id) values ('');

  -- The lock lasts until the commit, so entries become visible in the order of their numbers.
  create function log_ad_changes() returns trigger language plpgsql as $$
  begin
    perform pg_advisory_xact_lock(hashtext('ad_changes'));
    if tg_table_name = 'members' then
      insert into ad_changes (ad_id) select id from ads where member_id = new.id and status = 'active';
    else
      insert into ad_changes (ad_id) values (coalesce(new.id, old.id));
    end if;
    return null;
  end $$;

  create trigger log_added after insert on ads for each row
    when (new.status = 'active') execute function log_ad_changes();
  create trigger log_changed after update on ads for each row
    when ('active' in (old.status, new.status)) execute function log_ad_changes();
  create trigger log_removed after delete on ads for each row
    when (old.status = 'active') execute function log_ad_changes();
  create trigger log_ban after update on members for each row
    when (old.banned_at is distinct from new.banned_at) execute function log_ad_changes();
`;
