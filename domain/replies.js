import { foldCase } from "./text.js";

const WORDS = {
	confirm: ["y", "yes", "omw", "on my way"],
	cancel: ["n", "cancel"],
	optOut: [
		"stop",
		"stopall",
		"stop all",
		"unsubscribe",
		"end",
		"quit",
		"revoke",
		"opt out",
		"opt-out",
		"optout",
	],
	optIn: ["start", "unstop"],
};

const FIRST_TO_LAST_LETTER = /[\p{L}\p{N}](?:.*[\p{L}\p{N}])?/su;

/** What a guest's whole reply asks for, or undefined when the host has to read it. */
export function intentOf(body) {
	const words = foldCase(body.match(FIRST_TO_LAST_LETTER)?.[0] ?? "");
	return Object.keys(WORDS).find((intent) => WORDS[intent].includes(words));
}
