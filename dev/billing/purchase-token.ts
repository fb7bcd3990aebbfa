import { idSchema, planIdSchema, type PlanId } from '@cuadre/core';
import * as z from 'zod';

const TOKEN_PREFIX = 'cuadre-dev-purchase';
const tokenPartsSchema = z.tuple([z.literal(TOKEN_PREFIX), planIdSchema, idSchema]);

/** The local billing creates these tokens, and only the dev server's verifier accepts them. */
export function createPurchaseToken(planId: PlanId, userId: string): string {
  return [TOKEN_PREFIX, planId, userId].join(':');
}

export function parsePurchaseToken(token: string): { planId: PlanId; userId: string } | null {
  const parts = tokenPartsSchema.safeParse(token.split(':')).data;
  return parts ? { planId: parts[1], userId: parts[2] } : null;
}
