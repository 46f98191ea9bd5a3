import { LIMITS } from "./limits.js";
import { straighten } from "./sms.js";
import { foldCase } from "./text.js";

export const DEFAULT_TEMPLATES = {
	added:
		"{restaurant}: you're on the list, about {quote} min. {link} Reply N to leave the list, STOP to opt out.",
	ready:
		"{restaurant}: your table is ready, {name}! Reply Y if you're on your way, or reply N to leave the list.",
};

export const PLACEHOLDERS = ["name", "restaurant", "size", "quote", "link"];

const PLACEHOLDER = /\{([^{}]*)\}/g;

export const unknownPlaceholderIn = (template) =>
	[...template.matchAll(PLACEHOLDER)].find(
		([, name]) => !PLACEHOLDERS.includes(foldCase(name)),
	)?.[0];

export const partyPath = (party) => `/p/${party.linkToken}`;
export const guestPagePath = (restaurant) => `/r/${restaurant.publicSlug}`;

export function fillTemplate(template, { restaurant, publicUrl }, party) {
	const values = {
		name: party.name,
		restaurant: restaurant.name,
		size: party.size,
		quote: party.quotedMin,
		// Only the server makes links, so a text that is still on the device has none yet.
		link: party.linkToken ? publicUrl + partyPath(party) : "(link)",
	};
	const body = straighten(
		template.replace(PLACEHOLDER, (typed, name) =>
			PLACEHOLDERS.includes(foldCase(name)) ? values[foldCase(name)] : typed,
		),
	);
	return [...body].slice(0, LIMITS.textLength).join("");
}
