import { randomUUID } from "node:crypto";
import { isGsm } from "@porchlight/domain/sms.js";
import axios from "axios";
import { SendFailure } from "./sendFailure.js";

const TIMEOUT_MS = 10_000;
const LONGEST_PAUSE_SECONDS = 60;
const NEVER_CONNECTED = ["ECONNREFUSED", "ENOTFOUND", "EAI_AGAIN"];

const ENCODINGS = {
	json: (fields) => ({ method: "post", data: fields }),
	form: (fields) => ({ method: "post", data: new URLSearchParams(fields) }),
	query: (fields) => ({ method: "get", params: new URLSearchParams(fields) }),
};

function toFailure({ response, code }) {
	if (response?.status === 429) {
		const seconds = Math.min(Number(response.headers["retry-after"]) || 1, LONGEST_PAUSE_SECONDS);
		return new SendFailure("rejected", { retryAfterMs: seconds * 1000 });
	}
	// After a timeout or a 5xx the text may have gone out all the same.
	return new SendFailure(
		response?.status < 500 || NEVER_CONNECTED.includes(code) ? "rejected" : "unconfirmed",
	);
}

/** The SmsGateway for any provider that takes one HTTP request a text. Settings give its shape. */
export function createHttpGateway(settings) {
	const namesOwnTexts = Object.values(settings.SMS_FIELDS).some((value) => value.includes("{id}"));

	async function send(to, body) {
		const values = { to, body, id: randomUUID() };
		const templates = { ...settings.SMS_FIELDS, ...(!isGsm(body) && settings.SMS_UNICODE_FIELDS) };
		const fields = Object.entries(templates).map(([name, template]) => [
			name,
			template.replace(/\{(to|body|id)\}/g, (_, key) => values[key]),
		]);
		const { data } = await axios({
			url: settings.SMS_URL,
			headers: { Authorization: settings.SMS_AUTHORIZATION },
			signal: AbortSignal.timeout(TIMEOUT_MS),
			maxRedirects: 0,
			...ENCODINGS[settings.SMS_ENCODING](Object.fromEntries(fields)),
		}).catch((error) => {
			throw toFailure(error);
		});
		return namesOwnTexts ? values.id : data?.[settings.SMS_ID_FIELD]?.toString();
	}

	return { send };
}
