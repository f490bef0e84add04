import { sql } from 'kysely';

// Typed words are compared with the keys that `search_keys` stores for establishment `e`.
// `search_text` leaves only letters and digits, so nothing typed can be read as an operator.

// Two letters with a typo could be anything, unless other words narrow it down: "forte di marmi".
const SHORTEST_ALONE_WITH_TYPO = sql.lit(3);
const SHORTEST_UNFINISHED_WITH_TYPO = sql.lit(5);
const LONGEST_WITH_TYPO = sql.lit(30);

const RANKS_PER_GRADE = 1000;

/** What `word` may have meant: a letter wrong, missing, extra or swapped. Numbers mean themselves. */
const corrections = sql`(
  select correction
  from generate_series(1, length(word)) as place,
    unnest(array[
      overlay(word placing '_' from place),
      overlay(word placing '_' from place for 0),
      overlay(word placing '' from place for 1),
      overlay(word placing reverse(substr(word, place, 2)) from place)
    ]) as correction
  where length(word) <= ${LONGEST_WITH_TYPO} and word ~ '[^0-9]' and length(correction) > 1
    and (word <> phrase or least(length(word), length(correction)) >= ${SHORTEST_ALONE_WITH_TYPO})
)`;

/**
 * Opens a statement that uses the fragments below. Each typed word gets four ways to match, each
 * wider than the last. A word also counts when joined to its neighbour, as in "mare blu".
 */
export const withTypedWords = (text) => sql`
  with typed as materialized (
    select phrase, whole::tsquery, begun::tsquery,
      concat_ws('|', begun, '+' || word, typo.whole_word)::tsquery as mistyped,
      concat_ws('|', begun, '+' || word, typo.any_word) as widest
    from (
      select distinct phrase, word,
        concat_ws('|', word, lag(word) over () || word, word || lead(word) over ()) as whole,
        concat_ws(':*|', word, lag(word) over () || word, word || lead(word) over ()) || ':*' as begun
      from search_text(${text}) as phrase, string_to_table(phrase, ' ') as word
    ) words
    cross join lateral (
      select string_agg(correction, '|') as whole_word,
        string_agg(
          case when least(length(word), length(correction)) >= ${SHORTEST_UNFINISHED_WITH_TYPO}
            then correction || ':*' else correction
          end, '|'
        ) as any_word
      from ${corrections} corrections
    ) typo
  )`;

export const matchesTypedWords = sql`
  (e.name_keys || e.town_keys) @@ (select string_agg('(' || widest || ')', '&')::tsquery from typed)`;

/**
 * Lower is better. The very name comes first. Then each word costs more the less exactly it
 * matches, and of equal matches the shorter name wins, since more of it was typed.
 */
export const textRank = sql`
  case when e.sort_name = (select phrase from typed limit 1) then -1 else (
    select ${sql.lit(RANKS_PER_GRADE)} * sum(
      case
        when e.name_keys @@ whole then 0
        when e.town_keys @@ whole then 1
        when e.name_keys @@ begun then 4
        when e.town_keys @@ begun then 5
        when e.name_keys @@ mistyped then 16
        when e.town_keys @@ mistyped then 17
        else 24
      end
    ) + max(case when e.town_keys @@ begun then 0 else octet_length(e.sort_name) end)
    from typed
  ) end`;

/** How well a rank's words match, whatever the length of the name. */
export const gradeOf = (rank = 0) => Math.floor(rank / RANKS_PER_GRADE);

/** The same rank for all of a grade, which leaves their order to the distance. */
export const gradeRank = sql`
  floor((${textRank})::float8 / ${sql.lit(RANKS_PER_GRADE)})::int * ${sql.lit(RANKS_PER_GRADE)}`;
