import { Refusal } from "@porchlight/domain/refusal.js";
import { DAY, msBetween } from "@porchlight/domain/time.js";
import { and, eq, sql } from "drizzle-orm";
import { members, sessions } from "../database/schema.js";
import { digest, randomToken } from "../secrets.js";

export const SESSION_IDLE_LIMIT = 90 * DAY;
const LAST_SEEN_PRECISION_MS = 20_000;

export function createSessions({ db, now }) {
	const findCaller = db
		.select({
			tokenHash: sessions.tokenHash,
			userId: sessions.userId,
			deviceId: sessions.deviceId,
			lastUsedAt: sessions.lastUsedAt,
			memberId: members.id,
			restaurantId: members.restaurantId,
			role: members.role,
			lastSeenAt: members.lastSeenAt,
		})
		.from(sessions)
		.leftJoin(
			members,
			and(
				eq(members.userId, sessions.userId),
				eq(members.restaurantId, sql.placeholder("restaurantId")),
			),
		)
		.where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
		.prepare();

	const isOlderThan = (time, ms) => !time || msBetween(time, now()) > ms;

	async function start(userId, deviceId) {
		const token = randomToken(32);
		await db
			.insert(sessions)
			.values({ tokenHash: digest(token), userId, deviceId, lastUsedAt: now() });
		return token;
	}

	async function identify(token, restaurantId = "") {
		const [caller] = token
			? await findCaller.execute({ tokenHash: digest(token), restaurantId })
			: [];
		if (isOlderThan(caller?.lastUsedAt, SESSION_IDLE_LIMIT))
			throw new Refusal("signed_out", "Sign in to go on.");
		if (isOlderThan(caller.lastUsedAt, DAY)) {
			await db
				.update(sessions)
				.set({ lastUsedAt: now() })
				.where(eq(sessions.tokenHash, caller.tokenHash));
		}
		return caller;
	}

	async function markSeen({ restaurantId, memberId }) {
		await db
			.update(members)
			.set({ lastSeenAt: now() })
			.where(and(eq(members.restaurantId, restaurantId), eq(members.id, memberId)));
	}

	async function identifyMember(token, restaurantId) {
		const caller = await identify(token, restaurantId);
		if (!caller.memberId)
			throw new Refusal("not_a_member", "You aren't on this restaurant's staff.");
		if (isOlderThan(caller.lastSeenAt, LAST_SEEN_PRECISION_MS)) await markSeen(caller);
		return caller;
	}

	return { start, identify, identifyMember, markSeen };
}
