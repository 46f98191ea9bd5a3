import pino from "pino";

// Messages are left out: those of the database, the mailer and the gateway quote phones and texts.
function withoutPersonalData(error) {
	const { code, responseCode } = error.cause ?? error;
	const frames = error.stack?.replace(error.message, "").split("\n").slice(1);
	return { type: error.constructor.name, code, responseCode, query: error.query, frames };
}

export const createLogger = (destination) =>
	pino({ serializers: { error: withoutPersonalData } }, destination);
