import type { CollectionName, Period, Resource } from '@cuadre/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { defineIdPageQuery } from '../../db/record-pages.ts';
import { findRecord, RECORD_TABLES, type RecordRow } from '../../db/records.ts';
import { ApiError } from '../../lib/api-error.ts';
import type { AccountScope } from '../account-scope.ts';
import { getActiveBusiness, listActiveBusinesses } from '../businesses.ts';
import { serializeBusiness } from './business-collection.ts';
import { SERVER_COLLECTIONS } from './collections.ts';

export type PeriodCollectionName = Exclude<CollectionName, 'businesses'>;

interface ListFilter {
  businessId: string;
  period?: Period;
  cursor?: string;
}

interface Page<Name extends CollectionName> {
  resources: Resource<Name>[];
  nextCursor: string | null;
}

/** The same for an unknown id and for another user's. */
export function createNotFoundError(name: CollectionName): ApiError {
  return new ApiError('not_found', `id matches no record in ${name}`);
}

export async function buildResource<Name extends CollectionName>(
  scope: AccountScope,
  name: Name,
  row: RecordRow<Name>,
): Promise<Resource<Name>> {
  const [resource] = await SERVER_COLLECTIONS[name].buildResources(scope, [row]);
  if (!resource) throw createNotFoundError(name);
  return resource;
}

export async function getRecord<Name extends CollectionName>(
  scope: AccountScope,
  name: Name,
  id: string,
): Promise<Resource<Name>> {
  const row = await findRecord(scope, name, id);
  if (!row || row.deletedAt) throw createNotFoundError(name);
  return buildResource(scope, name, row);
}

/** Returns the active businesses, oldest first. */
export async function listBusinesses(scope: AccountScope): Promise<Resource<'businesses'>[]> {
  const businesses = (await listActiveBusinesses(scope)).map(serializeBusiness);
  return businesses.sort((left, right) => left.createdAt.localeCompare(right.createdAt));
}

/** Defines the function that lists one page of a business's records in collection `name`. */
export function defineRecordList<Name extends PeriodCollectionName>(
  name: Name,
): (scope: AccountScope, filter: ListFilter) => Promise<Page<Name>> {
  const table = RECORD_TABLES[name];
  const inBusiness = and(
    eq(table.businessId, sql.placeholder('businessId')),
    isNull(table.deletedAt),
  );
  const inPeriod = and(inBusiness, eq(table.period, sql.placeholder('period')));
  const selectBusinessPage = defineIdPageQuery(name, inBusiness);
  const selectPeriodPage = defineIdPageQuery(name, inPeriod);

  return async (scope, { businessId, period, cursor }) => {
    await getActiveBusiness(scope, businessId);
    const selectPage = period ? selectPeriodPage : selectBusinessPage;
    const { rows, nextKey: nextCursor } = await selectPage(scope, cursor, { businessId, period });
    return { resources: await SERVER_COLLECTIONS[name].buildResources(scope, rows), nextCursor };
  };
}
