// A story dated in the future would lead the list until then, and no import corrects one that has left its feed.
export default `
  update stories set stated_at = published_at, published_at = null, ranked_at = null where published_at > now();
`;
