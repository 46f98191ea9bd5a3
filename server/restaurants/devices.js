import { tierOf } from "@porchlight/domain/usage.js";
import { and, eq } from "drizzle-orm";
import { devices } from "../database/schema.js";

const NEW_DEVICE = { subscriptionExpiresAt: null, pushToken: null, trainingDone: false };

export async function readDevice(db, { restaurantId, deviceId: id }, now) {
	const [stored] = await db
		.select()
		.from(devices)
		.where(and(eq(devices.restaurantId, restaurantId), eq(devices.id, id)));
	const device = stored ?? { id, restaurantId, ...NEW_DEVICE };
	return { ...device, tier: tierOf(device.subscriptionExpiresAt, now) };
}

// The key includes the restaurant, so this cannot reach another restaurant's row.
export async function saveDevice(db, { restaurantId, deviceId: id }, fields) {
	await db
		.insert(devices)
		.values({ restaurantId, id, ...fields })
		.onDuplicateKeyUpdate({ set: { id, ...fields } });
}
