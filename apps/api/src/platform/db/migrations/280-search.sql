-- Also without apostrophes and hyphens, and with the letters that Unicode does not split into a
-- plain one and an accent. Both cases are listed, since `lower` may know only ASCII.
create or replace function without_case_or_accents(text) returns text immutable parallel safe
  return regexp_replace(regexp_replace(regexp_replace(regexp_replace(
    lower(translate(
      regexp_replace(normalize($1, nfd), '[\u0300-\u036f''‘’‛ʼʻ′`´]', '', 'g'),
      'ŁłØøĐđÐðĦħı-‐‑–', 'llooddddhhi    '
    )),
    '[Ææ]', 'ae', 'g'), '[Œœ]', 'oe', 'g'), '[ßẞ]', 'ss', 'g'), '[Þþ]', 'th', 'g');

-- The other way to type a name: Soeren for Søren, Mueller for Müller, OBrien for O Brien.
create function spelt_out(text) returns text immutable parallel safe
  return regexp_replace(
    without_case_or_accents(regexp_replace(
      replace(normalize($1, nfd), U&'\030A', 'a'), '[Øø]|[AOUaou]\u0308', '\&e', 'g'
    )),
    '\m(o|d|mc|mac) ', '\1', 'g'
  );

alter table users drop search_text;
alter table users add search_text text collate "C" generated always as (
  without_case_or_accents(display_name || ' ' || email) || ' ' || spelt_out(display_name)
) stored;
create index on users (company_id, search_text);
