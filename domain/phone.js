import { AsYouType, getCountries, parsePhoneNumberFromString } from "libphonenumber-js/min";
import { Refusal } from "./refusal.js";
import { tidyLine } from "./text.js";

export const COUNTRIES = getCountries();

const tidyPhone = (text) =>
	tidyLine(text).normalize("NFKC").replace(/^tel:/i, "").replace(/^\(\+/, "+(");

/** Reads a number as people type it. Gives `{ phone }` in E.164 (null if blank) or `{ problem }`. */
export function readPhone(text, country) {
	const typed = tidyPhone(text ?? "");
	if (!typed) return { phone: null };
	const number = parsePhoneNumberFromString(typed, { defaultCountry: country, extract: false });
	if (!number) return { problem: "That doesn't look like a phone number." };
	if (number.ext) return { problem: "Texts can't reach an extension. Use a mobile number." };
	if (number.isValid()) return { phone: number.number };
	return {
		problem: number.isPossible()
			? "No phone has that number. Check the digits, or start with + for another country."
			: "That number has too few or too many digits. Include the area code, or start with + for another country.",
	};
}

export function requirePhone(text, country) {
	const { phone, problem } = readPhone(text, country);
	if (problem) throw new Refusal("bad_input", problem, "phone");
	return phone;
}

export function formatPhone(phone, country) {
	const number = parsePhoneNumberFromString(phone);
	return number.country === country ? number.formatNational() : number.formatInternational();
}

export const formatPartialPhone = (text, country) => new AsYouType(country).input(tidyPhone(text));
