import { ACTIONS } from "@porchlight/domain/actions.js";
import { id, record, time } from "@porchlight/domain/fields.js";
import { parseInput } from "@porchlight/domain/refusal.js";
import { Router } from "express";
import { RESTAURANT } from "../http/guards.js";
import { accepts } from "../http/input.js";
import { selectLastAction } from "./actionLog.js";

const writeHeaders = record({ "idempotency-key": id, "occurred-at": time }).partial();

export function liveRoutes({ db, live, now, allow }) {
	const router = Router();

	router.get(`${RESTAURANT}/snapshot`, allow("host"), async ({ caller }, response) => {
		const snapshot = await live.read(caller.restaurantId);
		const [lastAction] = await selectLastAction(db, { ...caller, revision: snapshot.revision });
		response.json({
			...snapshot,
			role: caller.role,
			lastActionId: lastAction?.id ?? null,
			serverTime: now(),
		});
	});

	for (const { method, path, role, schema, rule } of Object.values(ACTIONS)) {
		router[method](
			RESTAURANT + path,
			allow(role),
			accepts(schema),
			async ({ caller, input, headers }, response) => {
				const { "idempotency-key": actionId, "occurred-at": occurredAt } = parseInput(
					writeHeaders,
					headers,
				);
				response.json(
					await live.write(caller.restaurantId, rule, input, { ...caller, actionId, occurredAt }),
				);
			},
		);
	}

	return router;
}
