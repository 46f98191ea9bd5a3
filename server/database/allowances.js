import { LIMITS } from "@porchlight/domain/limits.js";
import { DAY, HOUR } from "@porchlight/domain/time.js";
import { getTableName } from "drizzle-orm";
import { RateLimiterMySQL, RateLimiterRes } from "rate-limiter-flexible";
import { keyedDigest } from "../secrets.js";
import { databaseName } from "./open.js";
import { rateLimits } from "./schema.js";

/** Rate limits, counted in MySQL under hashed keys. */
export function createAllowances({ db, settings }) {
	const limit = (points, ms) =>
		new RateLimiterMySQL({
			storeClient: db.$client.pool,
			storeType: "pool",
			dbName: databaseName(settings.DATABASE_URL),
			tableName: getTableName(rateLimits),
			tableCreated: true,
			clearExpiredByTimeout: false,
			points,
			duration: ms / 1000,
		});

	// A caller can be a full lobby on one wifi.
	const limiters = {
		unusedCodes: limit(5, HOUR),
		wrongCodes: limit(20, DAY),
		codesByCaller: limit(120, HOUR),
		codesByRestaurant: limit(240, HOUR),
		starterSegments: limit(LIMITS.starterSegmentsPerDay, DAY + HOUR),
		allStarterSegments: limit(settings.SMS_DAILY_LIMIT, DAY),
		linkReminders: limit(1, DAY),
	};

	async function giveBack(keys, points = 1) {
		for (const [name, key] of Object.entries(keys)) {
			await limiters[name].reward(keyedDigest(settings.APP_SECRET, name, key), points);
		}
	}

	/** Takes from every allowance in `{ name: key }`, or from none. Says whether it could. */
	async function take(keys, points = 1) {
		const taken = {};
		try {
			for (const [name, key] of Object.entries(keys)) {
				taken[name] = key;
				await limiters[name].consume(keyedDigest(settings.APP_SECRET, name, key), points);
			}
			return true;
		} catch (error) {
			if (!(error instanceof RateLimiterRes)) throw error;
			await giveBack(taken, points);
			return false;
		}
	}

	return { take, giveBack };
}
