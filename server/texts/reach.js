// Only the library's largest metadata knows a number's type, and the app is spared its weight.
import { parsePhoneNumberFromString } from "libphonenumber-js/max";

const TEXTABLE_TYPES = ["MOBILE", "FIXED_LINE_OR_MOBILE", "VOIP"];

/** By country and type, because +1 also covers premium-rate and Caribbean numbers. */
export function isTextable(phone, countries) {
	const number = parsePhoneNumberFromString(phone);
	return countries.includes(number.country) && TEXTABLE_TYPES.includes(number.getType());
}
