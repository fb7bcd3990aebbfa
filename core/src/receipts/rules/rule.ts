import type { Issue } from '../issue.ts';
import type { Receipt } from '../receipt.ts';
import type { ValidationContext } from '../validation-context.ts';

/**
 * A rule may see other receipts only through an equal `ncf`, `modifiedNcf` or document key,
 * because the server loads no others into the context.
 */
export type Rule = (receipt: Receipt, context: ValidationContext) => Issue | null;
