import { id } from "@porchlight/domain/fields.js";
import { deviceEdit, setup } from "@porchlight/domain/inputs.js";
import { and, eq } from "drizzle-orm";
import { Router } from "express";
import { members } from "../database/schema.js";
import { RESTAURANT } from "../http/guards.js";
import { accepts } from "../http/input.js";
import { createRestaurant } from "./createRestaurant.js";
import { readDevice, saveDevice } from "./devices.js";

export function restaurantRoutes({ db, live, now, signedIn, allow }) {
	const router = Router();

	router.post(
		"/restaurants",
		signedIn,
		accepts(setup.extend({ id })),
		async ({ caller, input }, response) => {
			const isRepeat = await db.$count(
				members,
				and(eq(members.restaurantId, input.id), eq(members.userId, caller.userId)),
			);
			if (!isRepeat) await createRestaurant({ db, now }, input, caller.userId);
			const { restaurant } = await live.read(input.id);
			response.status(201).json(restaurant);
		},
	);

	router.patch(
		`${RESTAURANT}/device`,
		allow("host"),
		accepts(deviceEdit),
		async ({ caller, input }, response) => {
			await saveDevice(db, caller, input);
			response.json(await readDevice(db, caller, now()));
		},
	);

	return router;
}
