import type { ExchangeRate } from '@cuadre/core';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { AccountStatus, Selection, StoredDocument } from './documents.ts';
import { getLocalRecord, type OutboxEntry } from './outbox-entry.ts';
import { getScope } from './records.ts';
import { buildView, rebaseEntry, type PagesByScope, type ScopeView } from './views.ts';

/** The signed-in account's stored documents. It changes only after the storage has. */
export interface DataState {
  userId: string | null;
  status: AccountStatus | null;
  selection: Selection;
  outbox: Record<string, OutboxEntry>;
  pages: PagesByScope;
  ratesByCurrency: Record<string, ExchangeRate[]>;
  /** Derived from `pages` and `outbox`, for each loaded scope. */
  views: Record<string, ScopeView>;
}

const INITIAL_DATA: DataState = {
  userId: null,
  status: null,
  selection: { businessId: null, periodsByBusiness: {} },
  outbox: {},
  pages: {},
  ratesByCurrency: {},
  views: {},
};

/** Empties the state. The payload is the next user's id, or null. */
export const accountChanged = createAction<string | null>('data/accountChanged');

export const documentsChanged = createAction<{
  userId: string;
  documents: StoredDocument[];
  /** The scopes whose pages are all in `documents`. Pages of scopes not loaded are ignored. */
  loadedScopes?: string[];
}>('data/documentsChanged');

function setProperty<Value>(
  values: Record<string, Value>,
  name: string,
  value: Value | null,
): Record<string, Value> {
  if (value !== null) return { ...values, [name]: value };
  const { [name]: removed, ...remaining } = values;
  return remaining;
}

function applyDocument(data: DataState, { kind, name, value }: StoredDocument): DataState {
  switch (kind) {
    case 'status':
      return { ...data, status: value };
    case 'selection':
      return { ...data, selection: value ?? INITIAL_DATA.selection };
    case 'outbox':
      return { ...data, outbox: setProperty(data.outbox, name, value) };
    case 'rates':
      return { ...data, ratesByCurrency: setProperty(data.ratesByCurrency, name, value) };
    case 'page': {
      const [scope = '', pageName = ''] = name.split('/');
      const scopePages = data.pages[scope];
      if (!scopePages) return data;
      const pages = { ...data.pages, [scope]: setProperty(scopePages, pageName, value) };
      return { ...data, pages };
    }
    default:
      return data;
  }
}

function getRebasedEntries({ outbox, pages }: DataState): OutboxEntry[] {
  return Object.values(outbox).map((entry) => rebaseEntry(pages, entry));
}

function updateViews(previous: DataState, next: DataState): DataState {
  if (next.pages === previous.pages && next.outbox === previous.outbox) return next;
  const entries = getRebasedEntries(next);
  const editedScopes = new Set(
    [...getRebasedEntries(previous), ...entries]
      .flatMap((entry) => [entry.base.record, getLocalRecord(entry)])
      .map(getScope),
  );
  const views = { ...next.views };
  for (const scope of Object.keys(next.pages)) {
    if (next.pages[scope] === previous.pages[scope] && !editedScopes.has(scope)) continue;
    views[scope] = buildView(scope, next.pages, entries, views[scope]);
  }
  return { ...next, views };
}

// A plain reducer, because Immer would traverse and freeze thousands of records at start-up.
export function dataReducer(data: DataState = INITIAL_DATA, action: UnknownAction): DataState {
  if (accountChanged.match(action)) return { ...INITIAL_DATA, userId: action.payload };
  if (!documentsChanged.match(action) || action.payload.userId !== data.userId) return data;

  const { documents, loadedScopes = [] } = action.payload;
  const pages = loadedScopes.reduce((all, scope) => ({ ...all, [scope]: {} }), data.pages);
  return updateViews(data, documents.reduce(applyDocument, { ...data, pages }));
}
