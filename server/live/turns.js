import { Refusal } from "@porchlight/domain/refusal.js";
import pLimit from "p-limit";

const LONGEST_LINE = 1000;

/** Gives a function that runs work one at a time for each key, and side by side across keys. */
export function createTurns() {
	const lines = new Map();

	return async function inTurn(key, work) {
		const line = lines.get(key) ?? { run: pLimit(1), length: 0 };
		if (line.length >= LONGEST_LINE)
			throw new Refusal("too_fast", "Too many changes at once. Slow down a little.");
		lines.set(key, line);
		line.length += 1;
		try {
			return await line.run(work);
		} finally {
			line.length -= 1;
			if (line.length === 0) lines.delete(key);
		}
	};
}
