import { guestCodeRequest, guestDetails, guestJoin } from "@porchlight/domain/inputs.js";
import { openParties, openPartyWithPhone, placeInLine } from "@porchlight/domain/parties.js";
import { formatPhone, requirePhone } from "@porchlight/domain/phone.js";
import { quoteFor, USUAL_PARTY_SIZE } from "@porchlight/domain/quote.js";
import { parseInput, Refusal } from "@porchlight/domain/refusal.js";
import { joinList, joinRefusal, receiveTap } from "@porchlight/domain/rules/guests.js";
import { straighten } from "@porchlight/domain/sms.js";
import { partyPath } from "@porchlight/domain/templates.js";
import { Router } from "express";
import { accepts } from "../http/input.js";
import { SendFailure } from "../texts/sendFailure.js";
import { lastHeardFrom, partyByLink, snapshotBySlug } from "./lookups.js";

const CODE_FAILURES = {
	optedOut: [
		"opted_out",
		"This phone has opted out of our texts. Reply START to one of them, or see the host.",
		"phone",
	],
	unreachable: [
		"bad_input",
		"We can't text that number. Try another mobile, or see the host.",
		"phone",
	],
	dailyLimit: ["too_fast", "We can't send any more texts today; please see the host."],
	otherwise: ["unavailable", "We couldn't send the text. Try again in a moment, or see the host."],
};

function explainUnsentCode(error) {
	if (!(error instanceof SendFailure)) throw error;
	throw new Refusal(...(CODE_FAILURES[error.failure] ?? CODE_FAILURES.otherwise));
}

/** A code is for one phone at one restaurant. */
function codeSubject({ restaurant }, typedPhone) {
	const recipient = requirePhone(typedPhone, restaurant.country);
	if (!recipient) throw new Refusal("bad_input", "Enter your mobile number.", "phone");
	return { recipient, purpose: `join ${restaurant.id}` };
}

export function guestRoutes(services) {
	const { live, codes, sendText, now } = services;
	const router = Router();

	router.get("/public/:slug", async ({ params, query }, response) => {
		const { size } = parseInput(guestDetails.pick({ size: true }), {
			size: Number(query.size ?? USUAL_PARTY_SIZE),
		});
		const snapshot = await snapshotBySlug(services, params.slug);
		response.json({
			name: snapshot.restaurant.name,
			listOpen: snapshot.restaurant.listOpen,
			waiting: openParties(snapshot).length,
			quotedMin: quoteFor(snapshot, size, now()),
			asOf: await lastHeardFrom(services, snapshot.restaurant),
		});
	});

	router.post(
		"/public/:slug/code",
		accepts(guestCodeRequest),
		async ({ params, input, ip }, response) => {
			const snapshot = await snapshotBySlug(services, params.slug);
			const { id, name, country } = snapshot.restaurant;
			const subject = codeSubject(snapshot, input.phone);
			// The same for every phone, so that the answer does not tell who is on the list.
			const refusal = joinRefusal(snapshot, now());
			if (refusal) throw refusal;
			const textCode = (code) =>
				sendText(
					snapshot,
					subject.recipient,
					straighten(`${code} is your code to join the list at ${name}. Reply STOP to opt out.`),
				);
			await codes
				.issue({ ...subject, caps: { codesByCaller: ip, codesByRestaurant: id } }, textCode)
				.catch(explainUnsentCode);
			response.json({ sentTo: formatPhone(subject.recipient, country) });
		},
	);

	router.post("/public/:slug/join", accepts(guestJoin), async ({ params, input }, response) => {
		const before = await snapshotBySlug(services, params.slug);
		const subject = codeSubject(before, input.phone);
		// The same `id` again is the page repeating a join whose answer was lost, after its code was spent.
		const isRepeat = input.id && openPartyWithPhone(before, subject.recipient)?.id === input.id;
		if (!isRepeat) {
			await codes.redeem({ ...subject, code: input.code });
			await live.write(before.restaurant.id, joinList, { ...input, phone: subject.recipient });
		}
		const snapshot = await live.read(before.restaurant.id);
		const party = openPartyWithPhone(snapshot, subject.recipient);
		if (!party) throw new Refusal("party_closed", "The host has just taken you off the list.");
		response.json({
			position: placeInLine(snapshot, party.id),
			link: snapshot.publicUrl + partyPath(party),
		});
	});

	for (const intent of ["confirm", "cancel"]) {
		router.post(`/p/:token/${intent}`, async ({ params }, response) => {
			const { party } = await partyByLink(services, params.token);
			const { changes } = await live.write(party.restaurantId, receiveTap, {
				partyId: party.id,
				intent,
			});
			response.json({ status: (changes?.parties[0] ?? party).status });
		});
	}

	return router;
}
