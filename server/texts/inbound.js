import { intentOf } from "@porchlight/domain/replies.js";
import { addresseeOf, receiveReply, setOptedOut } from "@porchlight/domain/rules/guests.js";
import { and, eq } from "drizzle-orm";
import { gatewayReceipts, parties } from "../database/schema.js";
import { isRecentParty } from "../live/loadSnapshot.js";
import { digest } from "../secrets.js";
import { recordOptOut } from "./optOuts.js";
import { SendFailure } from "./sendFailure.js";

const USE_YOUR_LINK =
	"You're on more than one waitlist, so we can't tell who that reply is for. Please use the link in that restaurant's first text.";

async function changeOptOut(services, phone, optedOut, recent) {
	await recordOptOut(services, phone, optedOut);
	for (const restaurantId of new Set(recent.map((party) => party.restaurantId))) {
		await services.live.write(restaurantId, setOptedOut, { phone, optedOut });
	}
}

async function pointToLinkOnce({ allowances, live, sendText }, party) {
	if (!(await allowances.take({ linkReminders: [party.restaurantId, party.id] }))) return;
	await sendText(await live.read(party.restaurantId), party.phone, USE_YOUR_LINK).catch((error) => {
		if (!(error instanceof SendFailure)) throw error;
	});
}

async function routeText(services, { phone, body, providerId }) {
	const { db, live, now } = services;
	const recent = await db
		.select()
		.from(parties)
		.where(and(eq(parties.phone, phone), isRecentParty(now())))
		.orderBy(parties.createdAt);
	const intent = intentOf(body);
	const isAboutTexts = intent === "optOut" || intent === "optIn";
	if (isAboutTexts) await changeOptOut(services, phone, intent === "optOut", recent);

	const { party, ambiguous } = addresseeOf(recent);
	if (ambiguous && !isAboutTexts) await pointToLinkOnce(services, party);
	if (ambiguous || !party) return;
	// The action's id stops repeats that arrive together, before either has left its receipt.
	const actionId = providerId && digest(providerId).slice(0, 36);
	await live.write(
		party.restaurantId,
		receiveReply,
		{ partyId: party.id, body, intent, providerId },
		{ actionId },
	);
}

export async function receiveText(services, text) {
	const { db, now } = services;
	const { providerId } = text;
	const isThisText = and(
		eq(gatewayReceipts.providerId, providerId),
		eq(gatewayReceipts.status, "received"),
	);
	if (providerId && (await db.$count(gatewayReceipts, isThisText))) return;
	await routeText(services, text);
	if (providerId)
		await db.insert(gatewayReceipts).ignore().values({ providerId, status: "received", at: now() });
}
