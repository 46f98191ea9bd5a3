import { randomInt } from "node:crypto";
import { Refusal } from "@porchlight/domain/refusal.js";
import { MINUTE, shiftTime } from "@porchlight/domain/time.js";
import { and, eq, gt, sql } from "drizzle-orm";
import { codes } from "../database/schema.js";
import { keyedDigest } from "../secrets.js";

const LIFETIME = 10 * MINUTE;
const TRIES = 5;

/** One-time codes, by mail or text. Only the newest for a recipient and purpose works. */
export function createCodes({ db, settings, allowances, now }) {
	const hashOf = (...parts) => keyedDigest(settings.APP_SECRET, ...parts);

	async function issue({ recipient, purpose, caps }, deliver) {
		if (!(await allowances.take({ ...caps, unusedCodes: recipient }))) {
			throw new Refusal(
				"too_fast",
				"Too many codes have been asked for. Use the last one, or try again in an hour.",
			);
		}
		const code = String(randomInt(1_000_000)).padStart(6, "0");
		await deliver(code).catch(async (error) => {
			// One that may have arrived all the same still counts.
			if (error.failure !== "unconfirmed") await allowances.giveBack({ unusedCodes: recipient });
			throw error;
		});
		const row = {
			subjectHash: hashOf(purpose, recipient),
			codeHash: hashOf(purpose, recipient, code),
			triesLeft: TRIES,
			expiresAt: shiftTime(now(), LIFETIME),
		};
		await db.insert(codes).values(row).onDuplicateKeyUpdate({ set: row });
	}

	// The try is spent before the code is compared, so that guesses sent together each cost one.
	async function spend({ recipient, purpose, code }) {
		const ofSubject = eq(codes.subjectHash, hashOf(purpose, recipient));
		const [tried] = await db
			.update(codes)
			.set({ triesLeft: sql`${codes.triesLeft} - 1` })
			.where(and(ofSubject, gt(codes.triesLeft, 0), gt(codes.expiresAt, now())));
		if (!tried.affectedRows) return false;
		const [used] = await db
			.delete(codes)
			.where(and(ofSubject, eq(codes.codeHash, hashOf(purpose, recipient, code))));
		return used.affectedRows === 1;
	}

	async function redeem(attempt) {
		const { recipient } = attempt;
		if (!(await allowances.take({ wrongCodes: recipient }))) {
			throw new Refusal("too_fast", "Too many wrong codes have been tried. Try again tomorrow.");
		}
		if (!(await spend(attempt))) {
			throw new Refusal(
				"wrong_code",
				"That code is wrong or has expired. Check it, or ask for a new one.",
				"code",
			);
		}
		await allowances.giveBack({ wrongCodes: recipient, unusedCodes: recipient });
	}

	return { issue, redeem };
}
