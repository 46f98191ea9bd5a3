import { randomUUID } from "node:crypto";
import { openParties } from "@porchlight/domain/parties.js";
import { intentOf } from "@porchlight/domain/replies.js";
import { receiveReply } from "@porchlight/domain/rules/guests.js";
import { addParty, notifyParty, removeParty } from "@porchlight/domain/rules/parties.js";
import { seatParty } from "@porchlight/domain/rules/seating.js";
import { endShift, startShift } from "@porchlight/domain/rules/shifts.js";
import { setTableState } from "@porchlight/domain/rules/tableStates.js";
import { isRunning } from "@porchlight/domain/shifts.js";
import { SERVERS } from "./floor.js";

// Times are in minutes ago.
export const SERVICE_BEGAN = 150;

const WALK_INS = [
	["T2", 4, 72],
	["T5", 2, 64],
	["T13", 7, 51],
	["T12", 3, 38],
	["B1", 1, 25],
	["B2", 1, 25],
	["B5", 1, 9],
	["P1", 2, 68],
	["P3", 2, 30],
	["P7", 4, 44],
];
const TABLE_STATES = [
	["T2", "checkdown"],
	["T5", "checkdown"],
	["P1", "checkdown"],
	["T14", "blocked"],
	["P9", "closed"],
	["B7", "closed"],
];

const PARTIES = [
	{ name: "Okafor", size: 4, added: 70, closed: 52, table: "T1", phone: null },
	{
		name: "Moreau",
		size: 6,
		added: 58,
		closed: 34,
		table: "T10",
		notes: "Birthday, cake at the bar",
	},
	{ name: "Hugo", size: 2, added: 55, notified: 40, closed: 28 },
	{ name: "Chen", size: 3, added: 40, closed: 21, table: "T9" },
	{ name: "Imani", size: 2, added: 29, closed: 12, table: "T7" },
	{ name: "Novak", size: 4, added: 26, closed: 6, table: "T4" },
	{ name: "Priya", size: 4, added: 24, quotedMin: 25, notified: 3, reply: "On my way!" },
	{ name: "Lindqvist", size: 2, added: 22, quotedMin: 15, notified: 1 },
	{ name: "Mateo", size: 5, added: 17, quotedMin: 30, notes: "High chair" },
	{ name: "Grace", size: 2, added: 11, source: "remote", reply: "Could we sit outside?" },
	{ name: "Walt", size: 3, added: 6, quotedMin: 30, phone: null },
	{ name: "Yuki", size: 6, added: 2, quotedMin: 35, source: "remote" },
];

async function clearAway(snapshot, happen) {
	for (const { id } of openParties(snapshot))
		await happen(SERVICE_BEGAN, removeParty, { partyId: id, status: "cancelled" });
	for (const { id } of snapshot.shifts.filter(isRunning))
		await happen(SERVICE_BEGAN, endShift, { shiftId: id });
	for (const { id } of snapshot.tables)
		await happen(SERVICE_BEGAN, setTableState, { tableId: id, state: "open" });
}

/** Plays the evening so far through the real rules, on whatever is left of the demo's tables and servers. */
export async function stageService(snapshot, happen) {
	const tableIds = (labels) =>
		labels
			.split(" ")
			.map((label) => `table-${label}`)
			.filter((id) => snapshot.tables.some((table) => table.id === id));
	await clearAway(snapshot, happen);

	for (const { id: serverId, section } of SERVERS) {
		if (!section || !snapshot.servers.some(({ id, active }) => id === serverId && active)) continue;
		await happen(SERVICE_BEGAN, startShift, {
			id: randomUUID(),
			serverId,
			tableIds: tableIds(section),
		});
	}
	for (const [label, guestCount, ago] of WALK_INS) {
		for (const tableId of tableIds(label))
			await happen(ago, setTableState, { tableId, state: "seated", guestCount });
	}
	for (const [label, state] of TABLE_STATES) {
		for (const tableId of tableIds(label)) await happen(4, setTableState, { tableId, state });
	}
	for (const [index, { added, notified, reply, closed, table, ...party }] of PARTIES.entries()) {
		const partyId = randomUUID();
		await happen(added, addParty, {
			id: partyId,
			quotedMin: 20,
			phone: `+120255501${10 + index}`,
			...party,
		});
		if (notified) await happen(notified, notifyParty, { partyId });
		if (reply) await happen(2, receiveReply, { partyId, body: reply, intent: intentOf(reply) });
		if (table) await happen(closed, seatParty, { partyId, tableId: `table-${table}` });
		else if (closed) await happen(closed, removeParty, { partyId, status: "noshow" });
	}
}
