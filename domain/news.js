import { findById } from "./lists.js";
import { isUnread } from "./messages.js";

function addedSince(before, after) {
	if (before === after) return [];
	const known = new Set(before.map((row) => row.id));
	return after.filter((row) => !known.has(row.id));
}

function headline(party, reply) {
	if (party.closedAt === reply.at) return `${party.name} left the list`;
	if (party.confirmedAt === reply.at) return `${party.name} is on the way`;
	return `${party.name} replied`;
}

/** What guests did between two snapshots. Read from the data, so a lost event hides nothing. */
export function guestNews(before, after) {
	const joins = addedSince(before.parties, after.parties)
		.filter((party) => party.source === "remote" && party.status === "waiting")
		.map((party) => ({
			partyId: party.id,
			title: `${party.name} joined online`,
			body: `Party of ${party.size}`,
		}));
	const replies = addedSince(before.messages, after.messages)
		.filter(isUnread)
		.map((reply) => ({
			partyId: reply.partyId,
			title: headline(findById(after.parties, reply.partyId), reply),
			body: reply.body,
		}));
	return [...joins, ...replies];
}
