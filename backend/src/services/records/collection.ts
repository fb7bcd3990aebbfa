import type { CollectionName, Resource, ResourceInput, ResourcePatch } from '@cuadre/core';
import type { RecordFields, RecordRow } from '../../db/records.ts';
import type { AccountScope } from '../account-scope.ts';

/** What differs between the synchronized collections. */
export interface Collection<Name extends CollectionName> {
  buildFields(input: ResourceInput<Name>, now: Date): RecordFields[Name];
  applyPatch(fields: RecordFields[Name], patch: ResourcePatch<Name>): RecordFields[Name];
  /** Runs under the account lock, and throws to refuse the write. `previous` is absent on creation. */
  authorizeWrite(
    scope: AccountScope,
    next: RecordRow<Name>,
    previous: RecordRow<Name> | undefined,
  ): Promise<void>;
  buildResources(scope: AccountScope, rows: RecordRow<Name>[]): Promise<Resource<Name>[]>;
}

type ServerFields = Pick<Resource<CollectionName>, 'revision' | 'updatedAt' | 'deletedAt'>;

export function addServerFields<Fields extends object>(
  row: RecordRow<CollectionName>,
  fields: Fields,
): Fields & ServerFields {
  // The spread is last: in V8, properties added after one give each object its own hidden class.
  return {
    revision: row.revision,
    updatedAt: row.updatedAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
    ...fields,
  };
}

export function serializeRecord<Name extends CollectionName>(
  row: RecordRow<Name>,
): RecordFields[Name] & ServerFields {
  return addServerFields(row, row.fields);
}
