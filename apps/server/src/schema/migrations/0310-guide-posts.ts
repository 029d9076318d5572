const POST = `
  id text primary key,
  target_type text not null,
  target_id text not null,
  user_id text not null references members on delete cascade,
  text text not null,
  status text not null check (status in ('visible', 'hidden')),
  created_at timestamptz not null`;

// Nothing here has a foreign key to the provider's content, so that no import can remove what members wrote.
export default `
  create table reviews (${POST},
    rating smallint not null check (rating between 1 and 5),
    updated_at timestamptz not null,
    unique (user_id, target_type, target_id)
  );
  create index on reviews (target_type, target_id, created_at, id) include (user_id, rating) where status = 'visible';

  create table comments (${POST});
  create index on comments (target_type, target_id, created_at, id) include (user_id) where status = 'visible';
  create index on comments (user_id);

  create table favourites (
    user_id text not null references members on delete cascade,
    organisation_id text not null,
    created_at timestamptz not null,
    primary key (user_id, organisation_id)
  );
`;
