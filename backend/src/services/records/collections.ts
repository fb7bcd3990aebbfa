import type { CollectionName } from '@cuadre/core';
import type { RecordRow } from '../../db/records.ts';
import type { AccountScope } from '../account-scope.ts';
import { getActiveBusiness } from '../businesses.ts';
import { businessCollection } from './business-collection.ts';
import { serializeRecord, type Collection } from './collection.ts';
import { receiptCollection } from './receipt-collection.ts';

type UnmeteredName = 'voidedNcfs' | 'consumerTotals' | 'exportJobs';

/** The behavior of records that use no quota and have no derived fields. */
const unmeteredCollection = {
  buildFields: <Fields>(input: Fields): Fields => input,
  applyPatch: <Fields>(fields: Fields, patch: object): Fields => ({ ...fields, ...patch }),
  async authorizeWrite(scope: AccountScope, next: RecordRow<UnmeteredName>): Promise<void> {
    await getActiveBusiness(scope, next.fields.businessId);
  },
  async buildResources<Name extends UnmeteredName>(
    _scope: AccountScope,
    rows: RecordRow<Name>[],
  ): Promise<ReturnType<typeof serializeRecord<Name>>[]> {
    return rows.map(serializeRecord);
  },
};

export const SERVER_COLLECTIONS: { [Name in CollectionName]: Collection<Name> } = {
  businesses: businessCollection,
  receipts: receiptCollection,
  voidedNcfs: unmeteredCollection,
  consumerTotals: unmeteredCollection,
  exportJobs: unmeteredCollection,
};

export function isUnmeteredCollection(name: CollectionName): boolean {
  return SERVER_COLLECTIONS[name] === unmeteredCollection;
}
