/** The member whom a row belongs to is `member_id` in every table. */
export default `
  alter table ads rename owner_id to member_id;
  alter table ad_moves rename owner_id to member_id;
  alter table vacancies rename user_id to member_id;
  alter table resumes rename user_id to member_id;
  alter table tickets rename user_id to member_id;
  alter table reviews rename user_id to member_id;
  alter table comments rename user_id to member_id;
  alter table favourites rename user_id to member_id;
  alter table credentials rename user_id to member_id;
  alter table sign_in_sessions rename user_id to member_id;
`;
