import { ACTIONS } from "@porchlight/domain/actions.js";
import { findById } from "@porchlight/domain/lists.js";
import { parseInput } from "@porchlight/domain/refusal.js";
import { applyChanges, emptyCollections } from "@porchlight/domain/snapshot.js";
import { DEFAULT_TEMPLATES } from "@porchlight/domain/templates.js";
import { MINUTE, shiftTime } from "@porchlight/domain/time.js";
import { aTable, PROFILE } from "./staff.js";

/** A Friday at six in New York, played on the rules alone. A row's id is its name or label. */
export function anEvening(profile) {
	let actions = 0;
	const evening = {
		now: "2027-01-08T23:00:00.000Z",
		snapshot: {
			...emptyCollections(),
			restaurant: {
				id: "porch",
				...PROFILE,
				listOpen: true,
				publicSlug: "porch",
				templates: DEFAULT_TEMPLATES,
				...profile,
			},
			usage: { month: "2027-01", partiesAdded: 0, limit: 100, unlimitedUntil: null },
			publicUrl: "https://wait.example.com",
		},
	};

	function run(rule, args, context) {
		actions += 1;
		const { now } = evening;
		const id = `action-${String(actions).padStart(4, "0")}`;
		const changes = rule(evening.snapshot, args, { id, at: now, now, role: "manager", ...context });
		evening.snapshot = applyChanges(evening.snapshot, changes);
		return { id, ...changes };
	}

	const act = (name, args, context) =>
		run(ACTIONS[name].rule, parseInput(ACTIONS[name].schema, args), context);
	const finder = (name) => (id) => findById(evening.snapshot[name], id);
	act("addRoom", { id: "main", name: "Dining room" });

	return Object.assign(evening, {
		run,
		act,
		party: finder("parties"),
		table: finder("tables"),
		shift: finder("shifts"),
		pass: (minutes) => (evening.now = shiftTime(evening.now, minutes * MINUTE)),
		addTable: (label, fields) =>
			act("addTable", aTable({ id: label, label, roomId: "main", ...fields })),
		addParty: (name, size = 2, fields) => act("addParty", { id: name, name, size, ...fields }),
		seat: (partyId, tableId, fields) => act("seatParty", { partyId, tableId, ...fields }),
		setState: (tableId, state, fields) => act("setTableState", { tableId, state, ...fields }),

		startShift(name, tableIds, fields) {
			for (const label of tableIds) if (!evening.table(label)) evening.addTable(label);
			act("addServer", { id: name, name });
			act("startShift", { id: name, serverId: name, tableIds, ...fields });
		},

		/** Taps now on a tablet that is offline. Gives the function that delivers the action later. */
		tapOffline(name, args) {
			const seen = { ...args, ...ACTIONS[name].asSeen?.(evening.snapshot, args) };
			const at = evening.now;
			return () => act(name, seen, { at, waited: true });
		},
	});
}
