import { sql, type Column, type SQL } from 'drizzle-orm';

/** Matches `text` anywhere in `column`, ignoring ASCII case. `%` and `_` in `text` are plain characters. */
export function containsText(column: Column, text: string): SQL {
  return sql`${column} LIKE ${`%${text.replace(/[\\%_]/g, '\\$&')}%`} ESCAPE '\\'`;
}
