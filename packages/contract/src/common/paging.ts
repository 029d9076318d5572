import { z } from 'zod';

export const PAGE_SIZE = 20;

export const cursorSchema = z.string().max(400).optional();

/** The query of a list that has no filters. One that has extends it. */
export const pageQuerySchema = z.strictObject({ cursor: cursorSchema });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const MAX_ID_LENGTH = 200;

export const idParamsSchema = z.object({ id: z.string().max(MAX_ID_LENGTH) });
