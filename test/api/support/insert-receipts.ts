import type { Receipt } from '@cuadre/core';
import type { DevServer } from '@cuadre/dev';
import { queryDatabase } from './database.ts';

const INSERT_RECEIPTS = `
  with account as (
    update users set revision = revision + jsonb_array_length($2) where id = $1 returning revision
  )
  insert into receipts (id, user_id, fields, revision, updated_at)
  select (fields ->> 'id')::uuid, $1, fields, account.revision + 1 - row_number, now()
  from account, jsonb_array_elements($2) with ordinality as history (fields, row_number)`;

/** Bypasses the API, to store more receipts than the monthly quota allows. */
export async function insertReceipts(
  server: DevServer,
  userId: string,
  receipts: Receipt[],
): Promise<void> {
  await queryDatabase(server.context.config.databaseUrl, INSERT_RECEIPTS, [
    userId,
    JSON.stringify(receipts),
  ]);
}
