import { z } from 'zod';
import { refuseInput } from './refusal.ts';

const MAX_PAGE_SIZE = 200;

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE, `Request at most ${MAX_PAGE_SIZE} items per page.`)
    .default(50),
  cursor: z.string().max(2_000).optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageSchema<ItemSchema extends z.ZodType> = z.ZodObject<{
  items: z.ZodArray<ItemSchema>;
  nextCursor: z.ZodNullable<z.ZodString>;
}>;

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): PageSchema<ItemSchema> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` comes from a query limited to `limit + 1`; the extra row shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}

/** Returns the sort key of the previous page's last row, or undefined on the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw refuseInput('cursor', 'This list has changed. Refresh it.');
  }
}
