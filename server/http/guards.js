import { Refusal } from "@porchlight/domain/refusal.js";
import { mayActAs } from "@porchlight/domain/roles.js";

export const RESTAURANT = "/restaurants/:restaurantId";

export const bearerToken = (request) =>
	request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];

/** Both guards leave who is calling in `request.caller`. */
export function createGuards({ sessions }) {
	async function signedIn(request, _response, next) {
		request.caller = await sessions.identify(bearerToken(request));
		next();
	}

	const allow = (role) => async (request, _response, next) => {
		request.caller = await sessions.identifyMember(
			bearerToken(request),
			request.params.restaurantId,
		);
		if (!mayActAs(request.caller.role, role))
			throw new Refusal("wrong_role", "Only a manager can do that.");
		next();
	};

	return { signedIn, allow };
}
