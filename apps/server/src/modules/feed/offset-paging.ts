import { cursorSchema, PAGE_SIZE, type Page } from '@city-guide/contract/common/paging';
import { z } from 'zod';
import { pageFrom, readCursor } from '../../platform/cursor';

// The provider's content changes only at an import, so its lists page by position.
export const offsetOf = (cursor: string | undefined) => readCursor(cursor, z.int32().min(0)) ?? 0;

export const pageAt = <Item>(offset: number, rows: Item[]): Page<Item> =>
  pageFrom(
    rows,
    (row) => row,
    () => offset + PAGE_SIZE,
  );

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export const cursorQuerySchema = z.strictObject({ cursor: cursorSchema });
