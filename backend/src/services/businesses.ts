import type { Business } from '@cuadre/core';
import { isNull } from 'drizzle-orm';
import { findRecord, selectRecords, type RecordRow } from '../db/records.ts';
import { businesses } from '../db/schema/businesses.ts';
import { ApiError } from '../lib/api-error.ts';
import type { AccountScope } from './account-scope.ts';

export function listActiveBusinesses({
  executor,
  userId,
}: AccountScope): Promise<RecordRow<'businesses'>[]> {
  const where = isNull(businesses.deletedAt);
  return selectRecords(executor, 'businesses', { userId, where });
}

/** Throws `not_found` for an unknown business, a deleted one and another user's alike. */
export async function getActiveBusiness(
  { executor, userId }: AccountScope,
  businessId: string,
): Promise<Business> {
  const row = await findRecord(executor, 'businesses', { userId, id: businessId });
  if (!row || row.deletedAt) throw new ApiError('not_found', 'businessId matches no business');
  return row.fields;
}
