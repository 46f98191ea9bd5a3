import { findById } from "../lists.js";
import { Refusal } from "../refusal.js";
import { creditSeating, shiftIdToCredit, withdrawSeating } from "../shifts.js";
import { requireRow } from "../snapshot.js";
import {
	canBecome,
	describeState,
	isOccupied,
	NOBODY_SEATED,
	seatingWarnings,
	winsTable,
} from "../tables.js";
import { laterOf } from "../time.js";
import { requireSeatable, seatingAsSeen, tableNotice } from "./seating.js";

function walkIns({ guestCount, seatedAt }, at) {
	if (!guestCount) throw new Refusal("bad_input", "Say how many guests sat down.", "guestCount");
	return { guestCount, currentPartyId: null, seatedAt: seatedAt && seatedAt < at ? seatedAt : at };
}

function guestsPaying(snapshot, table, seen, at) {
	const { guestCount, seatedAt, currentPartyId } = { ...table, ...seen };
	// The party that the host saw here may have been moved or put back on the list since.
	const stillHere = findById(snapshot.parties, currentPartyId)?.tableId === table.id;
	return {
		guestCount,
		seatedAt: seatedAt ?? at,
		currentPartyId: stillHere ? currentPartyId : null,
	};
}

function guestsAfter(snapshot, table, args, { at, waited }) {
	if (!isOccupied(args)) return NOBODY_SEATED;
	if (args.state === "seated") return walkIns(args, at);
	return guestsPaying(snapshot, table, waited ? args : {}, at);
}

function requireAllowed(snapshot, table, { state, guestCount, override }) {
	if (state === "seated") {
		requireSeatable(table, seatingWarnings(snapshot, table, guestCount), override);
	} else if (!canBecome(table, state)) {
		throw new Refusal("wrong_table_state", `${describeState(table)}, so that can't be done now.`);
	}
}

function shiftsAfter(snapshot, args, { guestCount, seatedAt }, context) {
	if (args.undoes) return withdrawSeating(snapshot, args.undoes);
	if (args.state !== "seated") return [];
	const seating = { id: context.id, guests: guestCount, at: seatedAt };
	return creditSeating(snapshot, seating, shiftIdToCredit(snapshot, args, context));
}

/** "Seated" here is for guests who did not wait. `undoes` names the action that seated them. */
export function setTableState(snapshot, args, context) {
	// Like a party, guests who were seated offline count for their server even if the table is gone.
	const wereSeatedOffline = context.waited && args.state === "seated";
	const table = (wereSeatedOffline ? findById : requireRow)(snapshot.tables, args.tableId, "table");
	const guests = guestsAfter(snapshot, table, args, context);
	if (!context.waited) requireAllowed(snapshot, table, args);
	const wins = table && winsTable(table, context);
	const isWorthTelling = wereSeatedOffline || (!wins && table.state !== args.state);
	return {
		tables: wins
			? [{ ...table, ...guests, state: args.state, stateAt: laterOf(context.at, table.stateAt) }]
			: [],
		shifts: shiftsAfter(snapshot, args, guests, context),
		notice: isWorthTelling ? tableNotice(table, null, context) : undefined,
	};
}

export function tableStateAsSeen(snapshot, args) {
	if (args.state === "seated" || args.undoes) return seatingAsSeen(snapshot, args);
	if (args.state !== "checkdown") return {};
	const { guestCount, seatedAt, currentPartyId } = findById(snapshot.tables, args.tableId);
	return { guestCount, seatedAt, currentPartyId };
}
