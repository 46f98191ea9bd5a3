// Control characters, direction marks and broken emoji, which come along with pasted text.
const INVISIBLE =
	/[\0-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\p{Cs}]/gu;

export const tidyText = (text) => text.replace(INVISIBLE, "").normalize("NFC").trim();
export const tidyLine = (text) => tidyText(text).replace(/\s+/g, " ");
export const characterCount = (text) => [...text].length;

/** Two labels or names are the same when they fold to the same key. */
export const foldCase = (text) => tidyLine(text).normalize("NFKC").toLowerCase();

/** For searching: "obrien" finds O’Brien, and "jose" finds José. */
export const foldForSearch = (text) =>
	text
		.normalize("NFKD")
		.toLowerCase()
		.replace(/[\p{M}\p{P}\s]/gu, "");

export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export function initialsOf(name) {
	const words = name.split(" ").map((word) => [...word]);
	const letters = words.length > 1 ? [words[0][0], words.at(-1)[0]] : words[0].slice(0, 2);
	return letters.join("").toUpperCase();
}
