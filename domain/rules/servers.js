import { LIMITS } from "../limits.js";
import { Refusal } from "../refusal.js";
import { runningShiftOf } from "../shifts.js";
import { requireRow, requireUnusedId, requireWithinLimit } from "../snapshot.js";
import { foldCase } from "../text.js";
import { ended } from "./shifts.js";

const colleaguesOf = (servers, { id }) =>
	servers.filter((other) => other.active && other.id !== id);

function requirePlaceOnStaff(servers, server) {
	const colleagues = colleaguesOf(servers, server);
	requireWithinLimit(colleagues.length + 1, LIMITS.servers, "servers");
	const twin = colleagues.find((other) => foldCase(other.name) === foldCase(server.name));
	if (twin) {
		throw new Refusal(
			"name_taken",
			`There is already a server called ${twin.name}. Add an initial.`,
			"name",
		);
	}
}

export function addServer({ servers, restaurant }, { id, name }) {
	requireUnusedId(servers, id);
	requirePlaceOnStaff(servers, { id, name });
	const taken = colleaguesOf(servers, { id }).map((other) => other.colorIndex);
	let colorIndex = 0;
	while (taken.includes(colorIndex)) colorIndex += 1;
	return { servers: [{ id, restaurantId: restaurant.id, name, active: true, colorIndex }] };
}

export function editServer(snapshot, { serverId, ...edits }, { at }) {
	const server = { ...requireRow(snapshot.servers, serverId, "server"), ...edits };
	if (server.active) requirePlaceOnStaff(snapshot.servers, server);
	const shift = !server.active && runningShiftOf(snapshot, serverId);
	return { servers: [server], shifts: shift ? [ended(shift, at)] : [] };
}
