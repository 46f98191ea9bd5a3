import { randomInt, randomUUID } from "node:crypto";
import { DEFAULT_TEMPLATES } from "@porchlight/domain/templates.js";
import { slugify } from "transliteration";
import { isDuplicate } from "../database/errors.js";
import { members, restaurants } from "../database/schema.js";

const SLUG_LENGTH = 48;

function slugsFor(name) {
	const words = slugify(name.replace(/['’]/g, ""), { allowedChars: "a-zA-Z0-9" });
	const slug = words.slice(0, SLUG_LENGTH).replace(/-$/, "") || "restaurant";
	return [
		slug,
		...[2, 3, randomInt(100, 10_000), randomInt(1e6, 1e9)].map((suffix) => `${slug}-${suffix}`),
	];
}

/** Makes the restaurant, under the first slug that is free, with the user as its manager. */
export async function createRestaurant(
	{ db, now },
	profile,
	userId,
	slugs = slugsFor(profile.name),
) {
	const [publicSlug, ...otherSlugs] = slugs;
	try {
		await db.transaction(async (tx) => {
			await tx.insert(restaurants).values({
				...profile,
				publicSlug,
				listOpen: true,
				templates: DEFAULT_TEMPLATES,
				createdAt: now(),
			});
			await tx.insert(members).values({
				id: randomUUID(),
				restaurantId: profile.id,
				userId,
				role: "manager",
				lastSeenAt: now(),
			});
		});
	} catch (error) {
		if (!isDuplicate(error) || otherSlugs.length === 0) throw error;
		await createRestaurant({ db, now }, profile, userId, otherSlugs);
	}
}
