export default `
  alter table ads
    add earlier_prices jsonb not null default '{}',
    add previous_price_lapses_at timestamptz,
    add edit_price jsonb,
    add price_before_edit jsonb;
  update ads set
    earlier_prices = jsonb_build_object(previous_price::text, floor(extract(epoch from updated_at) * 1000)),
    previous_price_lapses_at = updated_at + interval '720 hours'
    where previous_price is not null;
  create index on ads (previous_price_lapses_at) where previous_price_lapses_at is not null;
`;
