import {
  changesSchema,
  COLLECTIONS,
  exchangeRateSchema,
  mediaSchema,
  purchaseResponseSchema,
  readingSchema,
  sessionSchema,
  type Changes,
  type CollectionName,
  type Day,
  type ExchangeRate,
  type ExtractRequest,
  type PurchaseRequest,
  type Reading,
  type Resource,
  type Session,
  type SessionRequest,
  type User,
} from '@cuadre/core';
import type { AxiosInstance, AxiosResponse, CreateAxiosDefaults } from 'axios';
import * as z from 'zod';
import { AppError } from './app-error.ts';
import type { UploadFile } from './files.ts';
import { createHttpClient } from './http-client.ts';

const LONG_REQUEST = { timeout: 180_000 };

interface WriteTarget {
  collection: CollectionName;
  id: string;
  idempotencyKey: string;
}

/** The calls of one account. Each rejects with an AppError. */
export interface AccountApi {
  refreshSession(): Promise<Session>;
  deleteSession(): Promise<void>;
  /** Returns all of the account's data as JSON text. */
  exportAccount(): Promise<string>;
  deleteAccount(): Promise<void>;
  getChanges(cursor: number): Promise<Changes>;
  createRecord(target: WriteTarget, fields: object): Promise<Resource<CollectionName>>;
  updateRecord(target: WriteTarget, patch: object): Promise<Resource<CollectionName>>;
  deleteRecord(target: WriteTarget, revision: number): Promise<Resource<CollectionName>>;
  extractReceipt(request: Omit<ExtractRequest, 'mediaIds'>, files: UploadFile[]): Promise<Reading>;
  getRate(base: string, date: Day): Promise<ExchangeRate>;
  submitPurchase(request: PurchaseRequest): Promise<User>;
}

export interface Api {
  createSession(request: SessionRequest): Promise<Session>;
  /** The token is bound here, so that one account's work is never sent with another's token. */
  withToken(token: string): AccountApi;
}

async function parseResponse<Schema extends z.ZodType>(
  schema: Schema,
  request: Promise<AxiosResponse>,
): Promise<z.output<Schema>> {
  const result = schema.safeParse((await request).data);
  if (result.success) return result.data;
  // A captive portal answers 200 with its own page.
  throw new AppError('service_unavailable', 'The response body does not match its schema');
}

function createFormData(fields: Record<string, string>, file: UploadFile): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  formData.append('file', file as Blob);
  return formData;
}

async function extractReceipt(
  http: AxiosInstance,
  request: Omit<ExtractRequest, 'mediaIds'>,
  files: UploadFile[],
): Promise<Reading> {
  const [firstFile] = files;
  if (firstFile && files.length === 1) {
    const formData = createFormData(request, firstFile);
    return parseResponse(readingSchema, http.post('/extract', formData, LONG_REQUEST));
  }
  const mediaIds: string[] = [];
  for (const file of files) {
    const upload = http.post('/media', createFormData({}, file), LONG_REQUEST);
    mediaIds.push((await parseResponse(mediaSchema, upload)).id);
  }
  return parseResponse(
    readingSchema,
    http.post('/extract', { ...request, mediaIds }, LONG_REQUEST),
  );
}

function writeRecord(
  http: AxiosInstance,
  { collection, id, idempotencyKey }: WriteTarget,
  options: { method: 'POST' | 'PUT' | 'DELETE'; data?: object; params?: object },
): Promise<Resource<CollectionName>> {
  const { path, resource } = COLLECTIONS[collection];
  const url = options.method === 'POST' ? path : `${path}/${id}`;
  const headers = { 'Idempotency-Key': idempotencyKey };
  return parseResponse(resource, http.request({ ...options, url, headers }));
}

function createAccountApi(http: AxiosInstance): AccountApi {
  return {
    refreshSession: () => parseResponse(sessionSchema, http.post('/auth/refresh', {})),
    async deleteSession() {
      await http.delete('/auth/session');
    },
    async exportAccount() {
      const request = http.get('/me/export', LONG_REQUEST);
      return JSON.stringify(await parseResponse(z.looseObject({}), request));
    },
    async deleteAccount() {
      await http.delete('/me');
    },
    getChanges: (cursor) =>
      parseResponse(changesSchema, http.get('/changes', { params: { cursor } })),
    createRecord: (target, data) => writeRecord(http, target, { method: 'POST', data }),
    updateRecord: (target, data) => writeRecord(http, target, { method: 'PUT', data }),
    deleteRecord: (target, revision) =>
      writeRecord(http, target, { method: 'DELETE', params: { revision } }),
    extractReceipt: (request, files) => extractReceipt(http, request, files),
    getRate: (base, date) =>
      parseResponse(exchangeRateSchema, http.get('/rates', { params: { base, date } })),
    async submitPurchase(request) {
      return (await parseResponse(purchaseResponseSchema, http.post('/purchases', request))).user;
    },
  };
}

export function createApi(defaults: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>): Api {
  return {
    createSession: (request) =>
      parseResponse(sessionSchema, createHttpClient(defaults).post('/auth/session', request)),
    withToken(token) {
      const headers = { Authorization: `Bearer ${token}` };
      return createAccountApi(createHttpClient({ ...defaults, headers }));
    },
  };
}
