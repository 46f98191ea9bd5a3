import { findById, pick, sumOf } from "@porchlight/domain/lists.js";
import { isOpen, isSeated } from "@porchlight/domain/parties.js";
import { Refusal } from "@porchlight/domain/refusal.js";
import { COLLECTIONS } from "@porchlight/domain/snapshot.js";
import { isFree, seatedGuests, TABLE_STATES } from "@porchlight/domain/tables.js";
import fc from "fast-check";
import { dumpDatabase } from "../support/databases.js";
import { expect, test } from "../support/fixtures.js";
import { phoneNumber } from "../support/staff.js";
import { loseReply } from "../support/tablet.js";

const oneOf = (rows, dice) => rows[dice % rows.length]?.id;
const partyIn = ({ parties }, dice, fitsAction = Boolean) => ({
	partyId: oneOf(parties.filter(fitsAction), dice),
});
const freeTableIn = ({ tables }, dice) => ({ tableId: oneOf(tables.filter(isFree), dice) });

const TAPS = {
	addParty: (_view, dice, turn) => ({
		id: `party-${turn}`,
		name: `Party ${turn}`,
		size: 1 + (dice % 4),
		phone: phoneNumber(turn),
	}),
	editParty: (view, dice) => ({ ...partyIn(view, dice, isOpen), size: 1 + (dice % 3) }),
	notifyParty: (view, dice) => partyIn(view, dice, isOpen),
	sendMessage: (view, dice, turn) => ({
		...partyIn(view, dice),
		id: `text-${turn}`,
		body: `Text ${turn}`,
	}),
	seatParty: (view, dice) => ({ ...partyIn(view, dice, isOpen), ...freeTableIn(view, dice) }),
	moveParty: (view, dice) => ({ ...partyIn(view, dice, isSeated), ...freeTableIn(view, dice) }),
	removeParty: (view, dice) => ({ ...partyIn(view, dice, isOpen), status: "noshow" }),
	restoreParty: (view, dice) => partyIn(view, dice, (party) => !isOpen(party)),
	setTableState: (view, dice, turn) => ({
		tableId: oneOf(view.tables, dice),
		state: TABLE_STATES[turn % 4],
		guestCount: 2,
	}),
	editTable: (view, dice) => ({
		tableId: oneOf(view.tables, dice),
		label: `L${dice % 7}`,
		x: dice,
	}),
};

const MISHAPS = {
	outage: (tablet) => tablet.setConnected(!tablet.connected),
	restart: (tablet) => tablet.restart().then(() => tablet.until(({ view }) => view)),
	lull: (tablet) => tablet.connected && tablet.drained(),
	lostReply(tablet) {
		tablet.onWrite = (send) => {
			tablet.onWrite = (next) => next();
			return loseReply(send);
		};
	},
	lostEvent(tablet) {
		tablet.onEvent = () => (tablet.onEvent = (deliver) => deliver());
	},
};

const turns = fc.array(
	fc.record({
		who: fc.nat(2),
		what: fc.constantFrom("addParty", ...Object.keys(TAPS), ...Object.keys(MISHAPS)),
		dice: fc.nat(999),
	}),
	{ minLength: 250, maxLength: 250 },
);

for (const [run, evening] of fc.sample(fc.noBias(turns), { seed: 5, numRuns: 5 }).entries()) {
	test(`three tablets agree after random evening ${run + 1}`, async ({
		server,
		manager,
		newTablet,
	}) => {
		for (const name of ["Ana", "Ben", "Cleo"]) {
			await manager.startShift(name, [
				await manager.addTable(`${name}1`),
				await manager.addTable(`${name}2`),
			]);
		}
		const tablets = [await newTablet(), await newTablet(), await newTablet()];
		for (const tablet of tablets) await expect.poll(() => tablet.storage.items.size).toBe(1);

		const tapped = [];
		for (const [turn, { who, what, dice }] of evening.entries()) {
			const tablet = tablets[who];
			try {
				if (what in MISHAPS) await MISHAPS[what](tablet);
				else tapped.push(tablet.act(what, TAPS[what](tablet.view(), dice, turn)));
			} catch (error) {
				if (!(error instanceof Refusal)) throw error;
			}
			await new Promise(setImmediate);
		}
		for (const tablet of tablets) await tablet.setConnected(true).then(tablet.drained);
		await expect
			.poll(async () =>
				(await manager.snapshot()).messages.filter(({ status }) => status === "queued"),
			)
			.toEqual([]);

		const truth = await manager.snapshot();
		for (const tablet of tablets) {
			// Any write at all shows a tablet that it has missed the one before.
			tablet.onEvent = (deliver) => deliver();
			await manager.patch("/", {});
			await expect.poll(() => pick(tablet.view(), COLLECTIONS)).toEqual(pick(truth, COLLECTIONS));
		}

		const applied = (await dumpDatabase(server.databaseUrl)).actions.map(({ id }) => id);
		const setAside = tablets
			.flatMap((tablet) => tablet.state().entries)
			.filter(({ status }) => status !== "accepted");
		expect([...applied, ...setAside.map(({ id }) => id)].sort()).toEqual(tapped.sort());
		expect(applied.length).toBeGreaterThan(80);
		expect(truth.usage.partiesAdded).toBe(truth.parties.length);

		const sent = truth.messages.filter(({ status }) => status === "sent");
		expect(server.sms.sent.map(({ id }) => id).sort()).toEqual(
			sent.map(({ providerId }) => providerId).sort(),
		);

		expect(seatedGuests(truth)).toBe(sumOf(truth.tables, (table) => table.guestCount));
		for (const table of truth.tables.filter(({ currentPartyId }) => currentPartyId)) {
			expect(findById(truth.parties, table.currentPartyId)).toMatchObject({
				status: "seated",
				tableId: table.id,
			});
		}
		const credited = truth.shifts
			.flatMap(({ seatings }) => seatings)
			.filter(({ id }) => findById(truth.parties, id));
		expect(credited.map(({ id }) => id).sort()).toEqual(
			truth.parties
				.filter(isSeated)
				.map(({ id }) => id)
				.sort(),
		);
	});
}
