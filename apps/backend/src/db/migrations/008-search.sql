create extension if not exists unaccent;

-- Bodies written with "return" are bound when created, so a restore needs no search path.

-- "Sabbia d’Oro" becomes "sabbia d oro".
create function search_text(words text) returns text
  immutable parallel safe
  return trim(regexp_replace(lower(unaccent('unaccent', words)), '[^[:alnum:]]+', ' ', 'g'));

-- All that a typed word is compared with. "_" stands for the one place where a typo may be.
create function search_keys(words text) returns tsvector
  immutable parallel safe
  return array_to_tsvector(array(
    with split as (
      select word, lead(word) over (order by place) as next_word
      from string_to_table(search_text(words), ' ') with ordinality as each(word, place)
    ), spelled as (
      select word from split
      union
      -- "doro" beside "d" and "oro"
      select replace(search_text(word), ' ', '') from string_to_table(words, ' ') as word
    )
    select word from spelled where word <> ''
    union all
    -- "_oro", "d_ro", "do_o" and "dor_"
    select overlay(word placing '_' from place)
    from spelled, generate_series(1, length(word)) as place
    union all
    -- "+sanremo", for a space that was left out
    select '+' || word || next_word from split where next_word is not null
  ));

alter table establishments
  add column sort_name text collate "C" not null generated always as (search_text(name)) stored,
  add column name_keys tsvector not null generated always as (search_keys(name)) stored,
  add column town_keys tsvector not null generated always as (search_keys(town)) stored;

create index establishments_by_keys on establishments using gin ((name_keys || town_keys))
  with (fastupdate = off);
create index establishments_by_name on establishments (sort_name, id, season_start, season_end)
  where active;
create index establishments_by_season on establishments (season_start, season_end, id)
  where active;
