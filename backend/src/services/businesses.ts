import type { Business } from '@cuadre/core';
import { isNull } from 'drizzle-orm';
import { defineRecordQuery, findRecord } from '../db/records.ts';
import { businesses } from '../db/schema/businesses.ts';
import { ApiError } from '../lib/api-error.ts';
import type { AccountScope } from './account-scope.ts';

export const listActiveBusinesses = defineRecordQuery('businesses', isNull(businesses.deletedAt));

/** Throws `not_found` for an unknown business, a deleted one and another user's alike. */
export async function getActiveBusiness(
  scope: AccountScope,
  businessId: string,
): Promise<Business> {
  const row = await findRecord(scope, 'businesses', businessId);
  if (!row || row.deletedAt) throw new ApiError('not_found', 'businessId matches no business');
  return row.fields;
}
