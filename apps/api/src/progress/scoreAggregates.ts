import { sql, type Expression, type RawBuilder } from 'kysely';

type Score = Expression<number | null>;

/** The SQL form of `distanceWeightedMean`, for more rows than are worth fetching. */
export function meanScore(score: Score, distanceKm: Expression<number>): RawBuilder<number | null> {
  const mean = sql`sum(${score} * ${distanceKm}) / nullif(${measuredKm(score, distanceKm)}, 0)`;
  return sql`round((${mean})::numeric, 6)::float8`;
}

/** The distance of the rows that have the score. */
export function measuredKm(score: Score, distanceKm: Expression<number>): RawBuilder<number> {
  return sql`coalesce(sum(${distanceKm}) filter (where ${score} is not null), 0)`;
}
