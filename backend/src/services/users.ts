import type { User } from '@cuadre/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { getFirstRow } from '../db/database.ts';
import { users, type UserRow } from '../db/schema/users.ts';

export function serializeUser({ id, authSubject, email, plan, createdAt }: UserRow): User {
  return { id, authSubject, email, plan, createdAt: createdAt.toISOString() };
}

export async function findOrCreateUser(context: Context, email: string): Promise<User> {
  const rows = await context.database
    .insert(users)
    .values({ email, createdAt: context.getNow() })
    // DO NOTHING would return no row for an existing user.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return serializeUser(getFirstRow(rows));
}

/** Foreign keys cascade the deletion to all of the user's rows, sessions included. */
export async function deleteUser(context: Context, userId: string): Promise<void> {
  await context.database.delete(users).where(eq(users.id, userId));
}
