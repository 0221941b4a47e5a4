import { customType, integer, pgTable, uuid } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Re-encoded JPEGs. The record that references a photo decides who may read it. */
export const photos = pgTable('photos', {
  id: uuid().primaryKey().defaultRandom(),
  image: bytea().notNull(),
  thumbnail: bytea().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
});
