import { findById } from "@porchlight/domain/lists.js";
import { Refusal } from "@porchlight/domain/refusal.js";
import { eq, max } from "drizzle-orm";
import { members, parties, restaurants } from "../database/schema.js";

export async function snapshotBySlug({ db, live }, slug) {
	const [found] = await db
		.select({ id: restaurants.id })
		.from(restaurants)
		.where(eq(restaurants.publicSlug, slug.toLowerCase()));
	if (!found)
		throw new Refusal(
			"not_found",
			"We can't find that restaurant. Check the link, or ask the host.",
		);
	return live.read(found.id);
}

/** A link lasts as long as its party is in the snapshot, which is 12 hours after it closes. */
export async function partyByLink({ db, live }, token) {
	const [found] = await db
		.select({ id: parties.id, restaurantId: parties.restaurantId })
		.from(parties)
		.where(eq(parties.linkToken, token));
	const snapshot = found && (await live.read(found.restaurantId));
	const party = snapshot && findById(snapshot.parties, found.id);
	if (!party)
		throw new Refusal(
			"not_found",
			"This link has expired. If you're still waiting, please see the host.",
		);
	return { snapshot, party };
}

/** When the server last heard from one of the restaurant's tablets. */
export async function lastHeardFrom({ db, sockets, now }, restaurant) {
	if (sockets.hasTablet(restaurant.id)) return now();
	const [{ at }] = await db
		.select({ at: max(members.lastSeenAt) })
		.from(members)
		.where(eq(members.restaurantId, restaurant.id));
	return at ?? restaurant.createdAt;
}
