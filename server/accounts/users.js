import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { users } from "../database/schema.js";

export async function findOrCreateUser(db, email) {
	await db
		.insert(users)
		.values({ id: randomUUID(), email })
		.onDuplicateKeyUpdate({ set: { email } });
	const [user] = await db.select().from(users).where(eq(users.email, email));
	return user;
}
