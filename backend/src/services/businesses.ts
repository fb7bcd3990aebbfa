import type { Business } from '@cuadre/core';
import { isNull } from 'drizzle-orm';
import { defineRecordQuery, findRecord, type RecordRow } from '../db/records.ts';
import { businesses } from '../db/schema/businesses.ts';
import { ApiError } from '../lib/api-error.ts';
import type { AccountScope } from './account-scope.ts';

export const listActiveBusinesses = defineRecordQuery('businesses', isNull(businesses.deletedAt));

/** Returns a deleted business too. */
export async function findBusiness(
  scope: AccountScope,
  businessId: string,
): Promise<RecordRow<'businesses'> | undefined> {
  if (!scope.businessCache.has(businessId)) {
    scope.businessCache.set(businessId, await findRecord(scope, 'businesses', businessId));
  }
  return scope.businessCache.get(businessId);
}

/** The same for an unknown business, a deleted one and another user's. */
export function createUnknownBusinessError(): ApiError {
  return new ApiError('not_found', 'businessId matches no business');
}

export async function getActiveBusiness(
  scope: AccountScope,
  businessId: string,
): Promise<Business> {
  const row = await findBusiness(scope, businessId);
  if (!row || row.deletedAt) throw createUnknownBusinessError();
  return row.fields;
}
