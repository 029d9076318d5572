import { momentSchema } from '@city-guide/contract/common/paging';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { PAGE_FETCH, readCursor } from './cursor';

// PostgreSQL refuses the year 0, which ISO times allow.
const positionSchema = z.tuple([momentSchema.regex(/^(?!0000)/), z.string()]);

/** For `query.$call`: one page by a time column, newest first. Give `pageFrom` the position `[time, id]`. */
export function newestFirst(timeColumn: string, idColumn: string, cursor: string | undefined) {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const after = readCursor(cursor, positionSchema);
  return <Tables, Name extends keyof Tables, Row>(query: SelectQueryBuilder<Tables, Name, Row>) =>
    (after ? query.where(sql<boolean>`(${time}, ${id}) < (${after[0]}, ${after[1]})`) : query)
      .orderBy(time, 'desc')
      .orderBy(id, 'desc')
      .limit(PAGE_FETCH);
}
