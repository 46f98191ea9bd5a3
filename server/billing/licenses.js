import { randomInt } from "node:crypto";
import { Refusal } from "@porchlight/domain/refusal.js";
import { foldForSearch } from "@porchlight/domain/text.js";
import { eq } from "drizzle-orm";
import { licenses } from "../database/schema.js";
import { digest } from "../secrets.js";

// No 0, O, 1, I or L, which people mix up when they read a key out.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

const hashOf = (key) => digest(foldForSearch(key));
const randomGroup = () =>
	Array.from({ length: 5 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");

export async function issueLicense(db, months) {
	const key = Array.from({ length: 4 }, randomGroup).join("-");
	await db.insert(licenses).values({ keyHash: hashOf(key), months });
	return key;
}

/** Uses a key up, within the caller's transaction, and gives the months that it buys. */
export async function redeemLicense(tx, key, now) {
	const theKey = eq(licenses.keyHash, hashOf(key));
	const [license] = await tx.select().from(licenses).where(theKey).for("update");
	if (!license)
		throw new Refusal(
			"bad_input",
			"That isn't a Porchlight license key. Check it for typos.",
			"key",
		);
	if (license.redeemedAt) {
		throw new Refusal(
			"key_used",
			"That key has been used. If it was on another of your devices, choose Restore.",
			"key",
		);
	}
	await tx.update(licenses).set({ redeemedAt: now }).where(theKey);
	return license.months;
}
