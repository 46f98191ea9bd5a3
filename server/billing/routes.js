import { licenseKey } from "@porchlight/domain/inputs.js";
import { Router } from "express";
import { RESTAURANT } from "../http/guards.js";
import { accepts } from "../http/input.js";
import { readDevice } from "../restaurants/devices.js";
import { extendSubscription, restoreSubscription } from "./subscriptions.js";

const SUBSCRIPTION = `${RESTAURANT}/subscription`;

export function billingRoutes({ db, live, settings, redeemLicense, now, allow }) {
	const router = Router();

	async function statusFor(caller) {
		const { tier, subscriptionExpiresAt } = await readDevice(db, caller, now());
		return {
			tier,
			subscriptionExpiresAt,
			salesContact: settings.SALES_CONTACT ?? settings.MAIL_FROM,
		};
	}

	router.get(`${RESTAURANT}/usage`, allow("host"), async ({ caller }, response) => {
		const { usage } = await live.read(caller.restaurantId);
		response.json(usage);
	});

	router.get(SUBSCRIPTION, allow("manager"), async ({ caller }, response) => {
		response.json(await statusFor(caller));
	});

	router.post(
		SUBSCRIPTION,
		allow("manager"),
		accepts(licenseKey),
		async ({ caller, input }, response) => {
			await live.write(caller.restaurantId, async (snapshot, _args, context, tx) => {
				const months = await redeemLicense(tx, input.key, context.now);
				return extendSubscription(tx, snapshot, caller, months, context.now);
			});
			response.json(await statusFor(caller));
		},
	);

	router.post(`${SUBSCRIPTION}/restore`, allow("manager"), async ({ caller }, response) => {
		await live.withLock(caller.restaurantId, (tx) => restoreSubscription(tx, caller, now()));
		response.json(await statusFor(caller));
	});

	return router;
}
