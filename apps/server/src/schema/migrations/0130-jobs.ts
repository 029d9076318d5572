export default `
  create table vacancies (
    id text primary key,
    user_id text not null references members on delete cascade,
    title text not null,
    employer_name text not null,
    salary_from integer,
    salary_to integer,
    description text not null,
    phone text not null,
    terms tsvector not null,
    status text not null,
    revision integer not null default 1,
    rejection_reason text,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    published_at timestamptz,
    expires_at timestamptz
  );
  create index on vacancies (user_id, created_at);
  create index on vacancies (published_at, id) where status = 'active';
  create index on vacancies (coalesce(salary_to, salary_from));
  create index on vacancies (updated_at) where status = 'pending';
  create index on vacancies using gin (terms) with (fastupdate = off) where status = 'active';

  create table resumes (
    id text primary key,
    user_id text not null references members on delete cascade,
    position text not null,
    salary_wanted integer,
    experience text not null,
    phone text not null,
    terms tsvector not null,
    status text not null,
    rejection_reason text,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on resumes (user_id, created_at);
  create index on resumes (salary_wanted);
  create index on resumes (updated_at, id) where status = 'active';
  create index on resumes using gin (terms) with (fastupdate = off) where status = 'active';
`;
