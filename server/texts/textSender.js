import { countSegments } from "@porchlight/domain/sms.js";
import { localDate } from "@porchlight/domain/time.js";
import { hasOptedOut } from "./optOuts.js";
import { isTextable } from "./reach.js";
import { SendFailure } from "./sendFailure.js";

/** Every text passes here on its way to the gateway, so that opt-outs and caps hold for all of them. */
export function createTextSender(services) {
	const { settings, smsGateway, allowances, logger, now } = services;

	function capsOn({ restaurant, usage }) {
		if (usage.limit === null) return {};
		return {
			starterSegments: [restaurant.id, localDate(now(), restaurant.timeZone)],
			allStarterSegments: localDate(now(), "UTC"),
		};
	}

	return async function sendText(snapshot, phone, body) {
		if (!isTextable(phone, settings.SMS_COUNTRIES)) throw new SendFailure("unreachable");
		if (await hasOptedOut(services, phone)) throw new SendFailure("optedOut");
		const [caps, segments] = [capsOn(snapshot), countSegments(body)];
		if (!(await allowances.take(caps, segments))) throw new SendFailure("dailyLimit");
		try {
			return await smsGateway.send(phone, body);
		} catch (error) {
			const thrown = error instanceof SendFailure ? error : new SendFailure("unconfirmed");
			logger.warn({ error, failure: thrown.failure }, "The gateway did not take a text");
			if (thrown.failure === "rejected") await allowances.giveBack(caps, segments);
			throw thrown;
		}
	};
}
