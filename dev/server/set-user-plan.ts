import { users, type Context } from '@cuadre/backend';
import type { PlanId } from '@cuadre/core';

export async function setUserPlan(context: Context, email: string, plan: PlanId): Promise<void> {
  await context.database
    .insert(users)
    .values({ email, plan })
    .onConflictDoUpdate({ target: users.email, set: { plan } });
}
