import { randomUUID } from 'node:crypto';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  ERROR_STATUS,
  isChargeableReading,
  type ErrorCode,
  type ExchangeRate,
  type Reading,
} from '@cuadre/core';
import * as z from 'zod';
import { FakeAccount, FakeApiError } from './fake-account.ts';
import { readFakeInvoice } from './fake-invoice.ts';

const TOKEN_LIFETIME_SECONDS = 60 * 24 * 60 * 60;

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string | number>;
  token?: string;
  idempotencyKey?: string;
  /** The JSON body, or the multipart fields with `file` as bytes. */
  body: Record<string, never>;
}

export interface FakeResponse {
  status: number;
  headers?: Record<string, string>;
  body: unknown;
}

export function createErrorResponse(code: ErrorCode, headers = {}): FakeResponse {
  return { status: ERROR_STATUS[code], headers, body: { code, message: code } };
}

/** The backend's API in memory. `contract.test.ts` holds it to the real backend's behavior. */
export class FakeServer {
  rates: Pick<ExchangeRate, 'base' | 'date' | 'rate'>[] = [];
  private readonly accountsByEmail = new Map<string, FakeAccount>();
  /** Tokens and sign-in codes. */
  private readonly accountsBySecret = new Map<string, FakeAccount>();
  private readonly media = new Map<string, Uint8Array>();
  private readonly getNow: () => Date;

  constructor(getNow = () => new Date()) {
    this.getNow = getNow;
  }

  /** Creates the account on first use. */
  getAccount(email: string): FakeAccount {
    const account = this.accountsByEmail.get(email) ?? new FakeAccount(email, this.getNow);
    this.accountsByEmail.set(email, account);
    return account;
  }

  /** Returns what the sign-in page's redirect would give the app. */
  createSessionRequest(email: string) {
    const code = randomUUID();
    this.accountsBySecret.set(code, this.getAccount(email));
    return {
      code,
      codeVerifier: randomUUID().repeat(2),
      redirectUri: 'app.cuadre.mobile://sesion',
    };
  }

  revokeToken(token: string) {
    this.accountsBySecret.delete(token);
  }

  handleRequest(request: FakeRequest): FakeResponse {
    try {
      return { status: 200, body: this.routeRequest(request) };
    } catch (error) {
      if (error instanceof z.ZodError) return createErrorResponse('invalid_request');
      if (error instanceof FakeApiError) return createErrorResponse(error.code);
      throw error;
    }
  }

  private authenticate(secret = '', errorCode: ErrorCode): FakeAccount {
    const account = this.accountsBySecret.get(secret);
    if (account && this.accountsByEmail.get(account.user.email) === account) return account;
    throw new FakeApiError(errorCode);
  }

  private createSession(account: FakeAccount) {
    const issuedAt = Math.floor(this.getNow().getTime() / 1000);
    const claims = { iat: issuedAt, exp: issuedAt + TOKEN_LIFETIME_SECONDS };
    const token = `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.${randomUUID()}`;
    this.accountsBySecret.set(token, account);
    return { token, user: account.user };
  }

  private routeRequest(request: FakeRequest): unknown {
    const { method, path, query, body, token } = request;
    if (method === 'POST' && path === '/auth/session') {
      const session = this.createSession(this.authenticate(body.code, 'invalid_code'));
      this.accountsBySecret.delete(body.code);
      return session;
    }
    const account = this.authenticate(token, 'unauthorized');
    switch (`${method} ${path}`) {
      case 'POST /auth/refresh':
        return this.createSession(account);
      case 'DELETE /auth/session':
        return this.revokeToken(token);
      case 'DELETE /me':
        return this.accountsByEmail.delete(account.user.email);
      case 'GET /me/export':
        return Object.fromEntries(
          COLLECTION_NAMES.map((name) => [name, account.listRecords(name)]),
        );
      case 'GET /changes':
        return account.getChanges(query.cursor);
      case 'GET /rates':
        return this.findRate(query.base, query.date);
      case 'POST /media':
        return this.storeMedia(body.file);
      case 'POST /extract':
        return this.extractInvoice(account, body);
      default:
        return writeRecord(account, request);
    }
  }

  private findRate(base: string, date: string): ExchangeRate {
    const latest = this.rates
      .filter((rate) => rate.base === base && rate.date <= date)
      .sort((first, second) => first.date.localeCompare(second.date))
      .at(-1);
    if (!latest) throw new FakeApiError('not_found');
    return { ...latest, quote: 'DOP', fetchedAt: this.getNow().toISOString() };
  }

  private storeMedia(file: Uint8Array) {
    const id = randomUUID();
    this.media.set(id, file);
    return { id };
  }

  private extractInvoice(account: FakeAccount, body: FakeRequest['body']): Reading {
    const { receiptId, businessId, file, mediaIds } = body;
    account.assertQuota(receiptId, businessId);
    const reading = readFakeInvoice(mediaIds?.map((id: string) => this.media.get(id)) ?? [file]);
    if (isChargeableReading(reading) && !account.charges.has(receiptId))
      account.chargeReceipt(receiptId, businessId);
    return reading;
  }
}

function writeRecord(
  account: FakeAccount,
  { method, path, query, body, idempotencyKey }: FakeRequest,
) {
  const [, collectionPath, id] = path.split('/');
  const collection = COLLECTION_NAMES.find(
    (name) => COLLECTIONS[name].path === `/${collectionPath}`,
  );
  if (!collection) throw new FakeApiError('not_found');
  if (method === 'POST') return account.createRecord(collection, body, idempotencyKey);
  const target = { collection, id, idempotencyKey };
  return method === 'PUT'
    ? account.updateRecord(target, body)
    : account.deleteRecord(target, query.revision);
}
