import { member } from "@porchlight/domain/inputs.js";
import { Router } from "express";
import { RESTAURANT } from "../http/guards.js";
import { accepts } from "../http/input.js";
import { addMember, changeRole, listMembers, removeMember } from "./members.js";

const MEMBERS = `${RESTAURANT}/members`;

export function staffRoutes({ db, live, sockets, allow }) {
	const router = Router();

	// Under the restaurant's lock, so that two managers cannot each remove the other.
	const locked = ({ restaurantId }, change, ...args) =>
		live.withLock(restaurantId, (tx) => change(tx, restaurantId, ...args));

	router.get(MEMBERS, allow("manager"), async ({ caller }, response) => {
		response.json(await listMembers(db, caller.restaurantId));
	});

	router.post(MEMBERS, allow("manager"), accepts(member), async ({ caller, input }, response) => {
		response.status(201).json(await locked(caller, addMember, input));
	});

	router.patch(
		`${MEMBERS}/:memberId`,
		allow("manager"),
		accepts(member.pick({ role: true })),
		async ({ caller, params, input }, response) => {
			const changed = await locked(caller, changeRole, params.memberId, input.role);
			// Their devices connect again, and learn the new role as they do.
			sockets.dropMember(changed.id);
			response.json(changed);
		},
	);

	router.delete(`${MEMBERS}/:memberId`, allow("manager"), async ({ caller, params }, response) => {
		const removed = await locked(caller, removeMember, params.memberId);
		sockets.dropMember(removed.id);
		response.json(removed);
	});

	return router;
}
