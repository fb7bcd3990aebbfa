import { randomUUID } from 'node:crypto';
import {
  applyReceiptPatch,
  buildReceipt,
  COLLECTION_NAMES,
  COLLECTIONS,
  getPeriod,
  getTaxIdType,
  getToday,
  PLANS,
  validateReceipts,
  type Business,
  type CollectionName,
  type ErrorCode,
  type Receipt,
  type User,
} from '@cuadre/core';

const CHANGES_PAGE_SIZE = 300;

export class FakeApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(code);
    this.code = code;
  }
}

interface Row {
  collection: CollectionName;
  fields: Business & Receipt;
  revision: number;
  updatedAt: string;
  deletedAt: string | null;
}

interface WriteTarget {
  collection: CollectionName;
  id: string;
  idempotencyKey?: string;
}

/** One user's records and quota, under the same rules as the backend's. */
export class FakeAccount {
  readonly user: User;
  readonly rows = new Map<string, Row>();
  /** The business and month that each receipt is charged to. */
  readonly charges = new Map<string, { businessId: string; period: string }>();
  pageSize = CHANGES_PAGE_SIZE;
  private readonly usedKeys = new Set<string>();
  private readonly getNow: () => Date;
  private revision = 0;

  constructor(email: string, getNow: () => Date) {
    const createdAt = getNow().toISOString();
    this.user = { id: randomUUID(), authSubject: email, email, plan: 'free', createdAt };
    this.getNow = getNow;
  }

  listRecords(collection: CollectionName) {
    return [...this.rows.values()]
      .filter((row) => row.collection === collection && row.deletedAt === null)
      .map((row) => row.fields);
  }

  /** Stores receipts of earlier months, without validation or quota. */
  seedReceipts(receipts: Receipt[]) {
    for (const fields of receipts) {
      this.revision += 1;
      const serverFields = {
        revision: this.revision,
        updatedAt: fields.createdAt,
        deletedAt: null,
      };
      this.rows.set(fields.id, { collection: 'receipts', fields, ...serverFields });
    }
  }

  getUsage(businessId: string) {
    const period = getPeriod(getToday(this.getNow()));
    const { receiptLimit, clientLimit } = PLANS[this.user.plan];
    const isLockedClient = this.getBusiness(businessId).isClient && clientLimit === 0;
    const count = [...this.charges.values()].filter(
      (charge) => charge.businessId === businessId && charge.period === period,
    ).length;
    return { businessId, period, count, limit: isLockedClient ? 0 : receiptLimit };
  }

  assertQuota(receiptId: string, businessId: string) {
    const { count, limit } = this.getUsage(businessId);
    const isCharged = this.charges.get(receiptId)?.businessId === businessId;
    if (!isCharged && count >= limit) throw new FakeApiError('quota_exceeded');
  }

  chargeReceipt(receiptId: string, businessId: string) {
    this.assertQuota(receiptId, businessId);
    const { period } = this.charges.get(receiptId) ?? this.getUsage(businessId);
    this.charges.set(receiptId, { businessId, period });
  }

  createRecord(collection: CollectionName, body: unknown, idempotencyKey?: string) {
    const input = {
      createdAt: this.getNow().toISOString(),
      ...COLLECTIONS[collection].input.parse(body),
    };
    const fields = collection === 'receipts' ? buildReceipt(input) : input;
    return this.writeRecord({ collection, id: input.id, idempotencyKey }, (previous) =>
      previous ? null : { fields, deletedAt: null },
    );
  }

  updateRecord(target: WriteTarget, body: unknown) {
    const patch = COLLECTIONS[target.collection].patch.parse(body);
    const applyPatch = (fields: Row['fields']) =>
      target.collection === 'receipts' ? applyReceiptPatch(fields, patch) : { ...fields, ...patch };
    return this.writeRecord(target, (previous) =>
      previous ? { fields: applyPatch(previous.fields), deletedAt: null } : null,
    );
  }

  deleteRecord(target: WriteTarget, seenRevision = Infinity) {
    return this.writeRecord(target, (previous) =>
      previous?.deletedAt === null && previous.revision <= seenRevision
        ? { fields: previous.fields, deletedAt: this.getNow().toISOString() }
        : null,
    );
  }

  getChanges(cursor: number) {
    const changedRows = [...this.rows.values()]
      .filter((row) => row.revision > cursor)
      .sort((first, second) => first.revision - second.revision);
    const page = changedRows.slice(0, this.pageSize);
    const collections = COLLECTION_NAMES.map((name) => [
      name,
      page.filter((row) => row.collection === name).map((row) => this.serializeRow(row)),
    ]);
    return {
      ...Object.fromEntries(collections),
      user: this.user,
      usage: this.listRecords('businesses').map(({ id }) => this.getUsage(id)),
      cursor: page.at(-1)?.revision ?? this.revision,
      hasMore: changedRows.length > page.length,
    };
  }

  private getBusiness(businessId: string) {
    const row = this.rows.get(businessId);
    if (!row || row.deletedAt !== null) throw new FakeApiError('not_found');
    return row.fields;
  }

  private assertBusinessLimit({ id, isClient }: Business) {
    const others = this.listRecords('businesses').filter(
      (other) => other.id !== id && other.isClient === isClient,
    );
    if (others.length < (isClient ? PLANS[this.user.plan].clientLimit : 1)) return;
    throw new FakeApiError(isClient ? 'client_limit_reached' : 'business_limit_reached');
  }

  private authorizeWrite({ collection, fields, deletedAt }: Row, previous: Row | undefined) {
    if (collection === 'businesses') {
      if (deletedAt === null && previous?.deletedAt !== null) this.assertBusinessLimit(fields);
      return;
    }
    this.getBusiness(fields.businessId);
    if (previous) this.getBusiness(previous.fields.businessId);
    const isNewToBusiness = previous?.fields.businessId !== fields.businessId;
    if (collection === 'receipts' && isNewToBusiness)
      this.chargeReceipt(fields.id, fields.businessId);
  }

  private writeRecord(
    { collection, id, idempotencyKey = randomUUID() }: WriteTarget,
    getNextState: (previous: Row | undefined) => Pick<Row, 'fields' | 'deletedAt'> | null,
  ) {
    const previous = this.rows.get(id);
    const nextState = this.usedKeys.has(idempotencyKey) ? null : getNextState(previous);
    const updatedAt = this.getNow().toISOString();
    const row = nextState
      ? { ...nextState, collection, revision: this.revision + 1, updatedAt }
      : previous;
    if (!row) throw new FakeApiError('not_found');
    if (row !== previous) {
      this.authorizeWrite(row, previous);
      this.revision = row.revision;
      this.rows.set(id, row);
    }
    this.usedKeys.add(idempotencyKey);
    return {
      ...this.serializeRow(row),
      ...(collection === 'receipts' && this.validateReceipt(row.fields)),
    };
  }

  private serializeRow({ collection, fields, ...serverFields }: Row) {
    const resource = { ...fields, ...serverFields };
    if (collection !== 'businesses') return resource;
    return { ...resource, ownerUserId: this.user.id, taxIdType: getTaxIdType(fields.taxId) };
  }

  private validateReceipt(receipt: Receipt) {
    const others = this.listRecords('receipts').filter(({ id }) => id !== receipt.id);
    const business = this.rows.get(receipt.businessId)?.fields;
    return validateReceipts({
      business,
      receipts: [receipt, ...others],
      today: getToday(this.getNow()),
    })[0];
  }
}
