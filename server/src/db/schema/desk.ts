import { sql } from 'drizzle-orm';
import { boolean, check, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export interface OpeningPeriod {
  /** ISO weekday: 1 is Monday. */
  weekday: number;
  /** `HH:mm` in the desk's time zone. A period whose `closesAt` is not later ends on the next day. */
  opensAt: string;
  closesAt: string;
}

/** Holds at most one row, which the desk's first save creates. */
export const deskSettings = pgTable(
  'desk_settings',
  {
    id: boolean().primaryKey().default(true),
    timeZone: text().notNull(),
    openingHours: jsonb().$type<OpeningPeriod[]>().notNull(),
  },
  (table) => [check('desk_settings_singleton_check', sql`${table.id}`)],
);

export const savedReplies = pgTable('saved_replies', {
  id: uuid().primaryKey().defaultRandom(),
  /** Lower case, without the leading slash. */
  shortcut: text().notNull().unique('saved_replies_shortcut_key'),
  text: text().notNull(),
});
