import { lineOfText } from '@fleet/domain';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../../platform/db/database.ts';
import { withAsciiDomain } from '../../../platform/mail/emailSchema.ts';

const PAGE_SIZE = 50;

export const listQuerySchema = z.object({
  page: z.coerce.number().int().min(1).catch(1),
  search: lineOfText({ min: 0, max: 254 }).catch(''),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

export interface ListPage<Row> {
  rows: Row[];
  page: number;
  pageCount: number;
  /** How many rows the earlier pages hold. */
  offset: number;
  total: number;
}

/** A page past the end gives the last one. */
export async function readPage<Tables, From extends keyof Tables, Row>(
  db: Db,
  list: SelectQueryBuilder<Tables, From, Row>,
  wantedPage: number,
): Promise<ListPage<Row>> {
  const count = sql<{
    total: number;
  }>`select count(*) as total from ${list.clearOrderBy()} as list`;
  const [{ total }] = (await count.execute(db)).rows;
  const pageCount = Math.max(1, Math.ceil(total / PAGE_SIZE));
  const page = Math.min(wantedPage, pageCount);
  const offset = (page - 1) * PAGE_SIZE;
  const rows = await list.limit(PAGE_SIZE).offset(offset).execute();
  return { rows, page, pageCount, offset, total };
}

/** `searchText` has been through `without_case_or_accents`. */
export function holdsEveryWord(
  searchText: Expression<string>,
  search: string,
): Expression<boolean> {
  const words = search.match(/\S+/g) ?? [];
  const conditions = words.map(
    (word) => sql`(
      strpos(${searchText}, without_case_or_accents(${word})) > 0
      or strpos(${searchText}, spelt_out(${word})) > 0
      or strpos(${searchText}, without_case_or_accents(${withAsciiDomain(word)})) > 0
    )`,
  );
  return sql<boolean>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
