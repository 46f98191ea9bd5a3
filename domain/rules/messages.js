import { LIMITS } from "../limits.js";
import { findById } from "../lists.js";
import {
	canRetry,
	FAILURE_REASONS,
	isOutgoing,
	isUnread,
	messagesOf,
	whyTooLate,
} from "../messages.js";
import { canText } from "../parties.js";
import { Refusal } from "../refusal.js";
import { straighten } from "../sms.js";
import { requireRow, requireUnusedId } from "../snapshot.js";
import { fillTemplate } from "../templates.js";

const QUEUED = { direction: "out", status: "queued", failure: null, providerId: null, read: true };
const STATUSES_IN_ORDER = ["queued", "sent", "failed", "delivered"];

const failed = (message, failure) => ({ ...message, status: "failed", failure });

const hasHadAllTexts = (snapshot, partyId) =>
	messagesOf(snapshot, partyId).filter(isOutgoing).length >= LIMITS.textsPerParty;

function unlessPointless(message, party, { skipText }, { now }) {
	const failure = skipText && message.template ? "overtaken" : whyTooLate(message, party, now);
	return failure ? failed(message, failure) : message;
}

/** The text that an action sends by itself. If it cannot go, the text fails and the action does not. */
export function automaticTexts(snapshot, party, template, args, context) {
	if (!canText(party)) return [];
	const body = fillTemplate(snapshot.restaurant.templates[template], snapshot, party);
	const message = { ...QUEUED, id: context.id, partyId: party.id, template, body, at: context.at };
	if (hasHadAllTexts(snapshot, party.id)) return [failed(message, "partyLimit")];
	return [unlessPointless(message, party, args, context)];
}

export const withdrawQueuedTexts = (snapshot, partyId) =>
	messagesOf(snapshot, partyId)
		.filter((message) => message.status === "queued")
		.map((message) => failed(message, "overtaken"));

function requireTextableParty({ parties }, partyId) {
	const party = requireRow(parties, partyId, "party");
	if (!party.phone) throw new Refusal("no_phone", `${party.name} has no phone number.`);
	if (party.optedOut) throw new Refusal("opted_out", FAILURE_REASONS.optedOut);
	return party;
}

export function sendMessage(snapshot, { id, partyId, body }, { at }) {
	requireTextableParty(snapshot, partyId);
	requireUnusedId(snapshot.messages, id);
	if (hasHadAllTexts(snapshot, partyId)) throw new Refusal("too_many", FAILURE_REASONS.partyLimit);
	return { messages: [{ ...QUEUED, id, partyId, template: null, body: straighten(body), at }] };
}

export function retryMessage(snapshot, args, context) {
	const message = requireRow(snapshot.messages, args.messageId, "text");
	const party = requireTextableParty(snapshot, message.partyId);
	if (!canRetry(message, party))
		throw new Refusal("not_retryable", "That text can't be sent again.");
	// Filled in afresh, because a corrected number has a new link.
	const template = snapshot.restaurant.templates[message.template];
	const body = template ? fillTemplate(template, snapshot, party) : message.body;
	return {
		messages: [
			unlessPointless({ ...message, ...QUEUED, body, at: context.at }, party, args, context),
		],
	};
}

export const retryAsSeen = ({ messages }, { messageId }) => ({
	partyId: findById(messages, messageId).partyId,
});

/** A reply that came after the last one the host saw keeps its badge. */
export function readMessages(snapshot, { partyId, through }, { at }) {
	requireRow(snapshot.parties, partyId, "party");
	const seen = messagesOf(snapshot, partyId).filter((message) => message.at <= (through ?? at));
	return { messages: seen.filter(isUnread).map((message) => ({ ...message, read: true })) };
}

export const threadAsSeen = (snapshot, { partyId }) => ({
	through: messagesOf(snapshot, partyId).findLast(isUnread)?.at,
});

/** Reports come repeated and out of order, so they only ever move a text's status forward. */
export function recordDelivery(
	{ messages },
	{ messageId, queuedAt, status, failure = null, providerId },
) {
	const message = findById(messages, messageId);
	// A text that has been queued again since is waiting for an outcome of its own.
	if (!message || (queuedAt && queuedAt !== message.at)) return {};
	const isNews = STATUSES_IN_ORDER.indexOf(status) > STATUSES_IN_ORDER.indexOf(message.status);
	if (!isNews) return {};
	return {
		messages: [{ ...message, status, failure, providerId: providerId ?? message.providerId }],
	};
}
