import { readPhone } from "@porchlight/domain/phone.js";
import { parseInput, Refusal } from "@porchlight/domain/refusal.js";
import { tidyText } from "@porchlight/domain/text.js";
import basicAuth from "basic-auth";
import express, { Router } from "express";
import { z } from "zod/v3";
import { bearerToken } from "../http/guards.js";
import { bodyLimit } from "../http/input.js";
import { isSameSecret } from "../secrets.js";
import { receiveText } from "./inbound.js";
import { isTextable } from "./reach.js";
import { receiveReport } from "./reports.js";

// Ten joined segments, which is as long as carriers pass on.
const LONGEST_REPLY = 1600;

const word = z.union([z.string(), z.number().transform(String)]).pipe(z.string().trim().max(255));
const reply = z.string().max(LONGEST_REPLY).transform(tidyText);

/** Reads the fields that the settings name, from the query or the body, and gives them in order. */
function fieldsOf({ query, body }, names, kinds) {
	const shape = Object.fromEntries(names.map((name, index) => [name, kinds[index]]));
	const fields = parseInput(z.object(shape), { ...query, ...body });
	return names.map((name) => fields[name]);
}

export function webhookRoutes(services) {
	const { settings } = services;
	const router = Router();

	function requireSecret(request, response, next) {
		const offered = [bearerToken(request), basicAuth(request)?.pass, request.query.token];
		if (
			offered.some(
				(secret) => typeof secret === "string" && isSameSecret(secret, settings.SMS_WEBHOOK_SECRET),
			)
		) {
			return next();
		}
		// Some gateways send their password only after this challenge.
		response.set("WWW-Authenticate", 'Basic realm="Porchlight"');
		throw new Refusal("wrong_secret", "This webhook needs its secret.");
	}

	// With no plus, 2015550143 could be in New Jersey or in Egypt. It is where our texts go.
	function senderOf(from) {
		const readings = [
			readPhone(from.replace(/^\+?/, "+")),
			readPhone(from, settings.SMS_COUNTRIES[0]),
		]
			.map((reading) => reading.phone)
			.filter(Boolean);
		const phone =
			readings.find((reading) => isTextable(reading, settings.SMS_COUNTRIES)) ?? readings[0];
		if (!phone)
			throw new Refusal(
				"bad_input",
				"The sender isn't a phone number.",
				settings.SMS_INBOUND_FIELDS[0],
			);
		return phone;
	}

	function webhook(path, handle) {
		const answer = async (request, response) => {
			await handle(request);
			// Some gateways repeat a call that gets a 204, or text whatever body it gets to the guest.
			response.type("text").send("");
		};
		const handlers = [
			requireSecret,
			express.json(bodyLimit),
			express.urlencoded(bodyLimit),
			answer,
		];
		router.route(path).post(handlers).get(handlers);
	}

	webhook("/sms/inbound", (request) => {
		const [from, body, id] = fieldsOf(request, settings.SMS_INBOUND_FIELDS, [
			word,
			reply,
			word.nullish(),
		]);
		return receiveText(services, { phone: senderOf(from), body, providerId: id || undefined });
	});

	webhook("/sms/status", (request) => {
		const [providerId, status] = fieldsOf(request, settings.SMS_REPORT_FIELDS, [word, word]);
		return receiveReport(services, { providerId, word: status });
	});

	return router;
}
