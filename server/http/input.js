import { parseInput, Refusal } from "@porchlight/domain/refusal.js";
import express from "express";

export const BODY_LIMIT_KB = 256;
export const bodyLimit = { limit: BODY_LIMIT_KB * 1024 };

// Otherwise a PATCH in another format would read as empty, and succeed without changing anything.
function refuseOtherFormats(request, _response, next) {
	if (request.is("json") === false && request.get("Content-Length") !== "0") {
		throw new Refusal("bad_input", "Send the body as JSON, with Content-Type: application/json.");
	}
	request.body ??= {};
	if (Array.isArray(request.body))
		throw new Refusal("bad_input", "The body must be a JSON object.");
	next();
}

export const jsonBodies = [express.json(bodyLimit), refuseOtherFormats];

/** Checks the body and the path's parameters, and leaves the clean values in `request.input`. */
export const accepts = (schema) => (request, _response, next) => {
	request.input = parseInput(schema, { ...request.body, ...request.params });
	next();
};
