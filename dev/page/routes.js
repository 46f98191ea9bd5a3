import { fileURLToPath } from "node:url";
import { ascending, groupBy } from "@porchlight/domain/lists.js";
import cors from "cors";
import { eq } from "drizzle-orm";
import { Eta } from "eta";
import express, { Router } from "express";
import { devices, restaurants } from "../../server/database/schema.js";
import { SendFailure } from "../../server/texts/sendFailure.js";
import { setMonthlyUsage } from "../../test/support/usage.js";
import { freshenDemo } from "../demo/freshenDemo.js";

const eta = new Eta({ views: fileURLToPath(new URL(".", import.meta.url)) });

/** Each guest's phone, newest first. Codes to join belong to no party, so only the gateway has them. */
function guestPhones(snapshots, gateway) {
	const stored = snapshots.flatMap(({ parties, messages }) =>
		messages
			.filter(({ status }) => status !== "failed" && status !== "queued")
			.map((message) => ({
				...message,
				phone: parties.find(({ id }) => id === message.partyId).phone,
			})),
	);
	const unstored = gateway.sent
		.filter(({ id }) => !stored.some(({ providerId }) => providerId === id))
		.map(({ to, body, at }) => ({
			phone: to,
			body,
			direction: "out",
			at: new Date(at).toISOString(),
		}));
	const texts = [...stored, ...unstored]
		.filter(({ phone }) => phone)
		.sort(ascending(({ at }) => at));
	return [...groupBy(texts, ({ phone }) => phone)]
		.sort(ascending(([, thread]) => thread.at(-1).at))
		.reverse();
}

export function devRoutes(services, { mailbox, appPort }) {
	const { db, live, smsGateway } = services;
	const router = Router();
	// In development Expo serves the app, from a port of its own.
	router.use(cors({ origin: new RegExp(`:${appPort}$`), maxAge: 3600 }));

	router.get("/dev/latest-code", (_request, response) => response.json(mailbox.codes.at(-1) ?? {}));
	router.post("/dev/demo", async (_request, response) =>
		response.json(await freshenDemo(services)),
	);

	router.get("/dev", async ({ query }, response) => {
		const all = await db.select({ id: restaurants.id }).from(restaurants);
		const snapshots = await Promise.all(all.map(({ id }) => live.read(id)));
		const codes = mailbox.codes.slice(-5).reverse();
		response.send(
			eta.render("page", {
				done: query.done,
				codes,
				snapshots,
				phones: guestPhones(snapshots, smsGateway),
			}),
		);
	});

	const button = (path, done, work) =>
		router.post(`/dev/${path}`, express.urlencoded(), async ({ body }, response) => {
			await work(body);
			response.redirect(303, `/dev?${new URLSearchParams({ done })}`);
		});

	button("reply", "Reply sent.", ({ phone, body }) => smsGateway.reply(phone, body));
	button("fail-next", "The next text will fail.", () =>
		smsGateway.onNextSend(() => Promise.reject(new SendFailure("rejected"))),
	);
	button("usage", "Tier and count set.", async ({ restaurantId, count }) => {
		await db
			.update(devices)
			.set({ tier: "starter", subscriptionExpiresAt: null })
			.where(eq(devices.restaurantId, restaurantId));
		await setMonthlyUsage(services, restaurantId, Number(count), { unlimitedUntil: null });
	});

	return router;
}
