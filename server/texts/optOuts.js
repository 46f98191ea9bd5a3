import { eq } from "drizzle-orm";
import { optOuts } from "../database/schema.js";
import { keyedDigest } from "../secrets.js";

// Kept as keyed hashes, so that they can outlive the erasure of the phones themselves.
const hashOf = (settings, phone) => keyedDigest(settings.APP_SECRET, "opt-out", phone);

export async function hasOptedOut({ db, settings }, phone) {
	return (await db.$count(optOuts, eq(optOuts.phoneHash, hashOf(settings, phone)))) > 0;
}

export async function recordOptOut({ db, settings }, phone, optedOut) {
	const phoneHash = hashOf(settings, phone);
	if (optedOut) await db.insert(optOuts).ignore().values({ phoneHash });
	else await db.delete(optOuts).where(eq(optOuts.phoneHash, phoneHash));
}
