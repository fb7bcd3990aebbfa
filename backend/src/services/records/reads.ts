import type { CollectionName, Period, Resource } from '@cuadre/core';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { findRecord, RECORD_TABLES, selectRecords, type RecordRow } from '../../db/records.ts';
import { ApiError } from '../../lib/api-error.ts';
import type { AccountScope } from '../account-scope.ts';
import { getActiveBusiness } from '../businesses.ts';
import { SERVER_COLLECTIONS } from './collections.ts';

export type PeriodCollectionName = Exclude<CollectionName, 'businesses'>;

interface ListFilter {
  businessId: string;
  period?: Period;
  /** The last id of the previous page. */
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
  const row = await findRecord(scope.executor, name, { userId: scope.userId, id });
  if (!row || row.deletedAt) throw createNotFoundError(name);
  return buildResource(scope, name, row);
}

async function selectPage<Name extends CollectionName>(
  scope: AccountScope,
  name: Name,
  where?: SQL,
): Promise<Page<Name>> {
  const { pageSize, buildResources } = SERVER_COLLECTIONS[name];
  const rows = await selectRecords(scope.executor, name, {
    userId: scope.userId,
    where: and(isNull(RECORD_TABLES[name].deletedAt), where),
    // The extra row shows whether another page follows.
    page: { orderBy: 'id', size: pageSize + 1 },
  });
  const pageRows = rows.slice(0, pageSize);
  const nextCursor = rows.length > pageSize ? (pageRows.at(-1)?.id ?? null) : null;
  return { resources: await buildResources(scope, pageRows), nextCursor };
}

/** Returns the active businesses, oldest first. Every plan's limit fits in one page. */
export async function listBusinesses(scope: AccountScope): Promise<Resource<'businesses'>[]> {
  const { resources } = await selectPage(scope, 'businesses');
  return resources.toSorted((left, right) => left.createdAt.localeCompare(right.createdAt));
}

export async function listPeriodRecords<Name extends PeriodCollectionName>(
  scope: AccountScope,
  name: Name,
  { businessId, period, cursor }: ListFilter,
): Promise<Page<Name>> {
  await getActiveBusiness(scope, businessId);
  const table = RECORD_TABLES[name];
  const where = and(
    eq(table.businessId, businessId),
    period ? eq(table.period, period) : undefined,
    cursor ? gt(table.id, cursor) : undefined,
  );
  return selectPage(scope, name, where);
}
