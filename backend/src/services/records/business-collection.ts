import { getTaxIdType, PLANS, type Business, type Resource } from '@cuadre/core';
import type { RecordRow } from '../../db/records.ts';
import { ApiError } from '../../lib/api-error.ts';
import type { AccountScope } from '../account-scope.ts';
import { listActiveBusinesses } from '../businesses.ts';
import { serializeRecord, type Collection } from './collection.ts';

async function assertSlotAvailable(scope: AccountScope, { isClient }: Business): Promise<void> {
  const businesses = await listActiveBusinesses(scope);
  const usedSlotCount = businesses.filter(({ fields }) => fields.isClient === isClient).length;
  const { clientLimit } = PLANS[scope.plan];
  if (isClient && usedSlotCount >= clientLimit) {
    throw new ApiError(
      'client_limit_reached',
      `Plan "${scope.plan}" allows ${clientLimit} clients`,
    );
  }
  if (!isClient && usedSlotCount >= 1) {
    throw new ApiError(
      'business_limit_reached',
      'An account has one business that is not a client',
    );
  }
}

export function serializeBusiness(row: RecordRow<'businesses'>): Resource<'businesses'> {
  const taxIdType = getTaxIdType(row.fields.taxId) ?? 'rnc';
  return { ...serializeRecord(row), ownerUserId: row.userId, taxIdType };
}

export const businessCollection: Collection<'businesses'> = {
  buildFields: (input, now) => ({ ...input, createdAt: input.createdAt ?? now.toISOString() }),
  applyPatch: (fields, patch) => ({ ...fields, ...patch }),
  async authorizeWrite(scope, next, previous) {
    const wasActive = previous?.deletedAt === null;
    if (!wasActive) await assertSlotAvailable(scope, next.fields);
  },
  buildResources: async (_scope, rows) => rows.map(serializeBusiness),
};
