import { Refusal } from "@porchlight/domain/refusal.js";
import { inZone, laterOf } from "@porchlight/domain/time.js";
import { currentUsage } from "@porchlight/domain/usage.js";
import { and, desc, eq, gt } from "drizzle-orm";
import { devices } from "../database/schema.js";
import { readDevice, saveDevice } from "../restaurants/devices.js";

/** Adds months to the caller's device, and gives the change that every tablet has to hear of. */
export async function extendSubscription(tx, snapshot, caller, months, now) {
	const device = await readDevice(tx, caller, now);
	const start = inZone(laterOf(now, device.subscriptionExpiresAt), snapshot.restaurant.timeZone);
	const subscriptionExpiresAt = start.add(months, "months").toISOString();
	await saveDevice(tx, caller, { tier: "unlimited", subscriptionExpiresAt });
	const unlimitedUntil = laterOf(subscriptionExpiresAt, snapshot.usage.unlimitedUntil);
	return {
		usage: currentUsage({ ...snapshot, usage: { ...snapshot.usage, unlimitedUntil } }, now),
	};
}

/** Moves the restaurant's longest-running license to the caller's device, unless it has one. */
export async function restoreSubscription(tx, caller, now) {
	if ((await readDevice(tx, caller, now)).tier === "unlimited") return;
	const [holder] = await tx
		.select()
		.from(devices)
		.where(
			and(eq(devices.restaurantId, caller.restaurantId), gt(devices.subscriptionExpiresAt, now)),
		)
		.orderBy(desc(devices.subscriptionExpiresAt))
		.limit(1);
	if (!holder)
		throw new Refusal("no_license", "This restaurant has no running license to restore.");
	await saveDevice(
		tx,
		{ ...caller, deviceId: holder.id },
		{ tier: "starter", subscriptionExpiresAt: null },
	);
	await saveDevice(tx, caller, {
		tier: "unlimited",
		subscriptionExpiresAt: holder.subscriptionExpiresAt,
	});
}
