import { Q, type Collection, type Model } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';

/** Rows to save and to remove in one table. Nothing happens until `LocalDatabase.write` gets it. */
export interface Change {
  collection: Collection<Model>;
  saved: { id: string }[];
  removedIds: string[];
}

/**
 * A WatermelonDB collection, read and written as plain objects.
 *
 * Reads come from storage and not from WatermelonDB's cached records, which keep the values of a
 * write that failed. On a full disk those would say that something was stored when it was not.
 */
export class Table<Row extends { id: string }> {
  private readonly collection: Collection<Model>;

  constructor(collection: Collection<Model>) {
    this.collection = collection;
  }

  get name(): string {
    return this.collection.table;
  }

  async list(...clauses: Q.Clause[]): Promise<Row[]> {
    const stored: { json: string }[] = await this.collection.query(...clauses).unsafeFetchRaw();
    return stored.map(({ json }) => JSON.parse(json));
  }

  async find(id: Row['id']): Promise<Row | null> {
    const [row] = await this.list(Q.where('id', id));
    return row ?? null;
  }

  ids(...clauses: Q.Clause[]): Promise<string[]> {
    return this.collection.query(...clauses).fetchIds();
  }

  count(...clauses: Q.Clause[]): Promise<number> {
    return this.collection.query(...clauses).fetchCount();
  }

  /** Adds the rows, or replaces those with the same ids. */
  prepareSave(rows: Row[]): Change {
    return { collection: this.collection, saved: rows, removedIds: [] };
  }

  prepareRemove(ids: Row['id'][]): Change {
    return { collection: this.collection, saved: [], removedIds: ids };
  }

  /** Changes nothing if the row has been removed meanwhile. */
  async prepareUpdate(id: Row['id'], update: (row: Row) => Row): Promise<Change> {
    const row = await this.find(id);
    return this.prepareSave(row ? [update(row)] : []);
  }

  /** Puts the rows in place of all that match the clauses, or of the whole table. */
  async prepareReplace(rows: Row[], ...clauses: Q.Clause[]): Promise<Change> {
    const removedIds = await this.ids(
      ...clauses,
      Q.where('id', Q.notIn(rows.map((row) => row.id))),
    );
    return { collection: this.collection, saved: rows, removedIds };
  }
}

/** The records that a change touches and that exist already. */
export function fetchRecords({ collection, saved, removedIds }: Change): Promise<Model[]> {
  const ids = [...saved.map((row) => row.id), ...removedIds];
  return collection.query(Q.where('id', Q.oneOf(ids))).fetch();
}

export function prepareRecords(
  { collection, saved, removedIds }: Change,
  existing: Model[],
): Model[] {
  const recordsById = new Map(existing.map((record) => [record.id, record]));
  const removals = removedIds.flatMap(
    (id) => recordsById.get(id)?.prepareDestroyPermanently() ?? [],
  );
  const saves = saved.map((row) => {
    const columns = { ...row, json: JSON.stringify(row) };
    const record = recordsById.get(row.id);
    if (!record) return collection.prepareCreateFromDirtyRaw(columns);
    return record.prepareUpdate(() => {
      record._raw = sanitizedRaw(columns, collection.schema);
    });
  });
  return [...removals, ...saves];
}
