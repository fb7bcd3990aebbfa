import { sql } from 'drizzle-orm';
import type { Context } from '../context.ts';

export async function pingDatabase(context: Context): Promise<void> {
  await context.database.execute(sql`select 1`);
}
