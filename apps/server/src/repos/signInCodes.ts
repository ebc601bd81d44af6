import type { Db } from "./schema";
import type { SignInCodeRow } from "./tables/accounts";

export async function replaceCode(db: Db, code: SignInCodeRow): Promise<void> {
  await db
    .insertInto("signInCodes")
    .values(code)
    .onConflict((conflict) => conflict.column("emailHash").doUpdateSet(code))
    .execute();
}

/** Counts one try, and gives the code's hash if it can still be used. */
export async function spendTry(
  db: Db,
  emailHash: string,
  maxTries: number,
  now: string,
): Promise<string | undefined> {
  const row = await db
    .updateTable("signInCodes")
    .set((code) => ({ tries: code("tries", "+", 1) }))
    .where("emailHash", "=", emailHash)
    .where("tries", "<", maxTries)
    .where("expiresAt", ">", now)
    .returning("codeHash")
    .executeTakeFirst();
  return row?.codeHash;
}

export async function deleteCode(db: Db, emailHash: string): Promise<void> {
  await db
    .deleteFrom("signInCodes")
    .where("emailHash", "=", emailHash)
    .execute();
}

export async function deleteExpiredCodes(db: Db, now: string): Promise<void> {
  await db.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
}
