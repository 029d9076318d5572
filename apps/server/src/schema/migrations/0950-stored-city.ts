// Release 0.1.0 did not record its city. It was a real one if no sample is loaded, or if the server last searched in
// another language than the sample's, as after an import that let the sample in. Its next start gives its currency.
export default `
  insert into stored_values (name, value)
  select case when is_sample then 'currency' else 'real-city' end, case when is_sample then 'EUR' else '' end
  from (
    select bool_or(name = 'kind') as is_used,
      bool_or(name = 'sample-edition' and value <> '')
        and not bool_or(name = 'jobs-language' and value not like '%english%') as is_sample
    from stored_values
  ) found
  where is_used;
`;
