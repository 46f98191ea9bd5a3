import { Refusal } from "@porchlight/domain/refusal.js";
import { alreadyAdded } from "@porchlight/domain/snapshot.js";
import { isDatabaseAway, isDuplicate } from "../database/errors.js";
import { BODY_LIMIT_KB } from "./input.js";

const AGAINST_A_RULE = 409;
const STATUSES = {
	bad_input: 400,
	signed_out: 401,
	wrong_code: 401,
	wrong_secret: 401,
	monthly_limit: 402,
	list_full: 402,
	wrong_role: 403,
	not_found: 404,
	not_a_member: 404,
	too_large: 413,
	too_fast: 429,
	internal: 500,
	unavailable: 503,
};

function toRefusal(error) {
	if (error instanceof Refusal) return error;
	if (isDuplicate(error)) return alreadyAdded();
	if (isDatabaseAway(error)) {
		return new Refusal(
			"unavailable",
			"Porchlight can't reach its database. Try again in a moment.",
		);
	}
	// Express and its body parsers put a status on what they could not read.
	if (error.status === 413)
		return new Refusal("too_large", `A request can hold ${BODY_LIMIT_KB} KB at most.`);
	if (error.status < 500)
		return new Refusal(
			"bad_input",
			"That request could not be read. Check its address and its JSON.",
		);
	return new Refusal("internal", "Something went wrong on the server.");
}

export function noSuchRoute() {
	throw new Refusal("not_found", "There is nothing at this address.");
}

export const answerErrors = (logger) => (error, request, response, _next) => {
	const refusal = toRefusal(error);
	const status = STATUSES[refusal.code] ?? AGAINST_A_RULE;
	// The route's pattern, because the address itself can hold a guest's link or the webhook secret.
	if (status >= 500 && error !== refusal)
		logger.error({ error, route: request.route?.path }, "Request failed");
	response.status(status).json({ error: refusal });
};
