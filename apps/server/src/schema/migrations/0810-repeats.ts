const keyed = (table: string) => `
  alter table ${table} add idempotency_key text, add request_digest text;
  create unique index on ${table} (member_id, idempotency_key) where idempotency_key is not null;`;

export default `
  ${['comments', 'resumes', 'vacancies'].map(keyed).join('')}

  alter table resumes add revision integer not null default 1;
`;
