import { codeRequest, signIn } from "@porchlight/domain/inputs.js";
import { Refusal } from "@porchlight/domain/refusal.js";
import { and, eq, ne } from "drizzle-orm";
import { Router } from "express";
import { members, restaurants, sessions as sessionRows, users } from "../database/schema.js";
import { accepts } from "../http/input.js";
import { findOrCreateUser } from "./users.js";

const purpose = "sign-in";

export function accountRoutes({ db, codes, mailer, sessions, sockets, logger, signedIn }) {
	const router = Router();

	const mailCode = (email, code) =>
		mailer.sendCode(email, code).catch((error) => {
			logger.error({ error }, "Sign-in mail failed");
			throw new Refusal("unavailable", "The code couldn't be mailed. Try again in a moment.");
		});

	router.post("/auth/code", accepts(codeRequest), async ({ input: { email }, ip }, response) => {
		await codes.issue(
			{ recipient: email, purpose, caps: { codesByCaller: [purpose, ip] } },
			(code) => mailCode(email, code),
		);
		response.json({ sent: true });
	});

	router.post("/auth/verify", accepts(signIn), async ({ input }, response) => {
		await codes.redeem({ recipient: input.email, purpose, code: input.code });
		const user = await findOrCreateUser(db, input.email);
		response.json({ token: await sessions.start(user.id, input.deviceId) });
	});

	router.post("/auth/sign-out", signedIn, async ({ caller }, response) => {
		await db.delete(sessionRows).where(eq(sessionRows.tokenHash, caller.tokenHash));
		sockets.dropSession(caller);
		response.json({ signedOut: 1 });
	});

	router.post("/auth/sign-out-others", signedIn, async ({ caller }, response) => {
		const [{ affectedRows }] = await db
			.delete(sessionRows)
			.where(
				and(eq(sessionRows.userId, caller.userId), ne(sessionRows.tokenHash, caller.tokenHash)),
			);
		sockets.dropOtherSessions(caller);
		response.json({ signedOut: affectedRows });
	});

	router.get("/me", signedIn, async ({ caller }, response) => {
		const [user] = await db.select().from(users).where(eq(users.id, caller.userId));
		const workplaces = await db
			.select({
				id: restaurants.id,
				name: restaurants.name,
				role: members.role,
				lastSeenAt: members.lastSeenAt,
			})
			.from(members)
			.innerJoin(restaurants, eq(restaurants.id, members.restaurantId))
			.where(eq(members.userId, user.id))
			.orderBy(restaurants.name);
		response.json({ ...user, restaurants: workplaces });
	});

	return router;
}
