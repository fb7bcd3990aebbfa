import type { Language } from '../values/text.ts';
import type { Issue } from './issue.ts';
import { ENGLISH_MESSAGES } from './messages/en.ts';
import { SPANISH_MESSAGES, type IssueCode } from './messages/es.ts';
import type { InvoiceField } from './receipt.ts';

const MESSAGES: Record<Language, Record<string, string>> = {
  es: SPANISH_MESSAGES,
  en: ENGLISH_MESSAGES,
};

function fillTemplate(template: string, params: Issue['params']): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => params?.[name] ?? '');
}

/** A code that only a newer server knows falls back to its Spanish `message`. */
export function describeIssue(issue: Issue, language: Language): string {
  const template = MESSAGES[language][issue.code];
  return template === undefined ? issue.message : fillTemplate(template, issue.params);
}

type IssueFactory = (code: IssueCode, field: InvoiceField, params?: Issue['params']) => Issue;

function createIssueFactory(severity: Issue['severity']): IssueFactory {
  return (code, field, params) => {
    const message = fillTemplate(SPANISH_MESSAGES[code], params);
    return { code, field, severity, message, ...(params && { params }) };
  };
}

export const createError = createIssueFactory('error');
export const createWarning = createIssueFactory('warning');
