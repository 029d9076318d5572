export default `create index on ads using hash (md5(lower(case when length(content->>'description') >= 60 then '' else content->>'title' end || (content->>'description'))))`;
