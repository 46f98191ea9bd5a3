import { LIMITS } from "./limits.js";
import { HOUR, msBetween } from "./time.js";

export const FAILURE_REASONS = {
	rejected: "The text service didn't take it.",
	undelivered: "It didn't reach the phone. Check the number.",
	unconfirmed: "The text service didn't answer, so it may not have gone out.",
	optedOut: "This phone has opted out of texts.",
	unreachable: "Texts can't go to this country or kind of number.",
	dailyLimit: "Today's limit on texts has been reached.",
	partyLimit: `A party can be sent ${LIMITS.textsPerParty} texts at most.`,
	stale: "It waited over an hour for a connection, so it was held back.",
	overtaken: "The party left the list or changed its number before it could go out.",
};

export const isUnread = (message) => !message.read;
export const isOutgoing = (message) => message.direction === "out";

// Far longer than a text takes when nothing holds it up.
const HELD_UP_MS = 5000;

/** The failure to give an automatic text that has waited too long to be of use, if it has. */
export function whyTooLate({ template, at }, { closedAt }, now) {
	if (!template || msBetween(at, now) < HELD_UP_MS) return undefined;
	if (msBetween(at, now) > HOUR) return "stale";
	return closedAt ? "overtaken" : undefined;
}

/** An automatic text has no point once its party has left the list. */
export const canRetry = ({ status, failure, template }, party) =>
	status === "failed" && failure !== "partyLimit" && !(template && party.closedAt);

export const messagesOf = ({ messages }, partyId) =>
	messages.filter((message) => message.partyId === partyId);

export const lastTextFailed = (thread) => thread.findLast(isOutgoing)?.status === "failed";
