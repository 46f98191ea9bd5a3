import { formatPartialPhone } from "@porchlight/domain/phone.js";
import MaskInput from "react-native-mask-input";
import TextField from "./TextField.jsx";

const significant = (text) => text.replace(/[^\p{L}\p{N}+]/gu, "");

// The mask follows what is typed. Where it would drop anything that matters, such as an extension,
// the text stays as it is, for the form to say what is wrong.
const maskIn =
	(country) =>
	(text = "") => {
		const formatted = formatPartialPhone(text, country);
		if (significant(formatted) !== significant(text)) return Array(text.length).fill(/./s);
		return [...formatted].map((character) => (/\d/.test(character) ? /\d/ : character));
	};

export default function PhoneField({ country, ...props }) {
	return <TextField as={MaskInput} mask={maskIn(country)} inputMode="tel" {...props} />;
}
