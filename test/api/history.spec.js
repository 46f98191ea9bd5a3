import { DAY, HOUR, MINUTE, shiftTime } from "@porchlight/domain/time.js";
import fc from "fast-check";
import { dumpDatabase } from "../support/databases.js";
import { expect, test } from "../support/fixtures.js";
import { occurredAt, openRestaurant, refusal, SAM_PHONE } from "../support/staff.js";
import { recordVisit } from "../support/visits.js";

const busyHours = (report) =>
	report.byHour.filter((row) => row.parties).map(({ hour, parties }) => [hour, parties]);

function figuresByHand(visits) {
	const waits = visits
		.filter(({ fate }) => fate === "seated")
		.map(({ wait }) => wait)
		.sort((a, b) => a - b);
	const middle = (waits.length - 1) / 2;
	return {
		parties: visits.length,
		seated: waits.length,
		noShows: visits.filter(({ fate }) => fate === "noshow").length,
		avgWaitMin: waits.length
			? expect.closeTo(waits.reduce((a, b) => a + b) / waits.length, 0.99)
			: null,
		medianWaitMin: waits.length ? (waits[Math.floor(middle)] + waits[Math.ceil(middle)]) / 2 : null,
	};
}

test("the figures equal a direct calculation, before, during and after erasure", async ({
	server,
}) => {
	const visit = fc.record({
		day: fc.integer({ min: 1, max: 3 }),
		hour: fc.integer({ min: 17, max: 18 }),
		wait: fc.integer({ min: 0, max: 240 }).map((halfMinutes) => halfMinutes / 2),
		fate: fc.constantFrom("seated", "seated", "noshow", "cancelled"),
	});
	const property = fc.asyncProperty(
		fc.array(visit, { minLength: 8, maxLength: 25 }),
		async (visits) => {
			server.clock.set("2031-06-04T00:00:00Z");
			const manager = await openRestaurant(server, { timeZone: "UTC" });
			const tableId = await manager.addTable("T1");
			for (const { day, hour, ...rest } of visits) {
				await recordVisit(manager, {
					tableId,
					addedAt: `2031-06-0${day}T${hour}:30:00.000Z`,
					...rest,
				});
			}
			for (const time of ["2031-06-04T00:00:00Z", "2031-07-02T19:00:00Z", "2031-07-10T00:00:00Z"]) {
				server.clock.set(time);
				await server.services.housekeeping.wake();
				const report = await manager.get("/stats?days=90");
				expect(report.totals).toMatchObject(figuresByHand(visits));
				expect(report.byHour[18]).toMatchObject(
					figuresByHand(visits.filter(({ hour }) => hour === 18)),
				);
				// 2 June 2031 is a Monday.
				expect(report.byWeekday[1]).toMatchObject(
					figuresByHand(visits.filter(({ day }) => day === 2)),
				);
			}
			expect((await dumpDatabase(server.databaseUrl)).parties).toEqual([]);
		},
	);
	await fc.assert(property, { seed: 6, numRuns: 6 });
});

test("today counts at once, and an undone seating leaves no wait behind", async ({
	server,
	manager,
}) => {
	const tableId = await manager.addTable("T1");
	await manager.startShift("Ana", [tableId]);
	const sam = await recordVisit(manager, {
		tableId,
		addedAt: server.clock.ago(30 * MINUTE),
		wait: 25,
	});
	expect(await manager.get("/stats")).toMatchObject({
		totals: { seated: 1, medianWaitMin: 25 },
		byServer: [{ guests: 2 }],
	});
	await manager.post(`/parties/${sam}/restore`);
	expect(await manager.get("/stats")).toMatchObject({
		totals: { parties: 1, seated: 0, avgWaitMin: null },
		byServer: [],
	});
});

test("a shift that runs past midnight counts its later guests on the later day", async ({
	server,
	manager,
}) => {
	const tables = [await manager.addTable("T1"), await manager.addTable("T2")];
	server.clock.set("2027-01-01T23:00:00-05:00");
	await manager.startShift("Ana", tables);
	await manager.setState(tables[0], "seated", { guestCount: 4 });
	server.clock.advance(2 * HOUR);
	await manager.setState(tables[1], "seated", { guestCount: 3 });
	server.clock.set("2027-01-08T12:00:00-05:00");
	expect((await manager.get("/stats?days=7")).byServer).toMatchObject([{ name: "Ana", guests: 3 }]);
	expect((await manager.get("/stats?days=30")).byServer).toMatchObject([{ guests: 7 }]);
});

test("seven days are today and the six before, in the restaurant's time zone", async ({
	server,
}) => {
	server.clock.set("2031-06-11T03:00:00Z");
	const manager = await openRestaurant(server);
	for (const time of ["2031-06-04T03:59:00Z", "2031-06-04T04:00:00Z"])
		await manager.addParty("Sam", {}, occurredAt(time));
	const { totals, byDay } = await manager.get("/stats?days=7");
	expect([totals.parties, byDay[0].date, byDay.at(-1).date]).toEqual([
		1,
		"2031-06-04",
		"2031-06-10",
	]);
});

for (const [name, times, hours] of [
	[
		"spring forward",
		["2031-03-09T06:50:00.000Z", "2031-03-09T07:10:00.000Z"],
		[
			[1, 1],
			[3, 1],
		],
	],
	["fall back", ["2031-11-02T05:50:00.000Z", "2031-11-02T06:10:00.000Z"], [[1, 2]]],
]) {
	test(`waits and hours are right on the day the clocks ${name}`, async ({ server }) => {
		server.clock.set(shiftTime(times[0], 5 * HOUR));
		const manager = await openRestaurant(server);
		const tableId = await manager.addTable("T1");
		for (const addedAt of times) await recordVisit(manager, { tableId, addedAt, wait: 20 });
		const report = await manager.get("/stats");
		expect([busyHours(report), report.totals.avgWaitMin]).toEqual([hours, 20]);
	});
}

test("housekeeping closes forgotten parties and idle shifts, and midnight ends nothing", async ({
	server,
}) => {
	server.clock.set("2031-06-06T21:00:00Z");
	const manager = await openRestaurant(server);
	const tableId = await manager.addTable("T1");
	const [busy, idle] = [
		await manager.startShift("Ana", [tableId]),
		await manager.startShift("Ben", []),
	];
	const sam = await manager.addParty("Sam");
	const tidyAfter = async (hours) => {
		server.clock.advance(hours * HOUR);
		await server.services.housekeeping.wake();
		return [
			(await manager.shift(busy)).endAt !== null,
			(await manager.shift(idle)).endAt !== null,
			(await manager.party(sam)).status,
		];
	};
	expect(await tidyAfter(6.5)).toEqual([false, false, "waiting"]);
	await manager.setState(tableId, "seated", { guestCount: 2 });
	expect(await tidyAfter(1)).toEqual([false, true, "waiting"]);
	expect(await tidyAfter(5)).toEqual([true, true, "cancelled"]);
});

test("after thirty days no trace of a guest is left, but her opt-out holds", async ({
	server,
	visitor,
	manager,
}) => {
	const page = `/public/${manager.restaurant.publicSlug}`;
	await visitor.post(`${page}/code`, { phone: SAM_PHONE });
	const party = await manager.addParty(
		"Zebediah",
		{ phone: SAM_PHONE, notes: "shellfish" },
		{ "Idempotency-Key": "add" },
	);
	await expect.poll(() => manager.thread(party)).toMatchObject([{ status: "sent" }]);
	for (const reply of ["parking the car", "STOP"]) await server.sms.reply(SAM_PHONE, reply);
	await manager.seat(party, await manager.addTable("T1"));

	const tracesAfter = async (days) => {
		server.clock.advance(days * DAY);
		await server.services.housekeeping.wake();
		const dump = JSON.stringify(await dumpDatabase(server.databaseUrl));
		return ["Zebediah", "2025550143", "shellfish", "parking"].filter((trace) =>
			dump.includes(trace),
		);
	};
	expect(await tracesAfter(29)).toHaveLength(4);
	expect(await tracesAfter(1)).toEqual([]);
	expect(await visitor.attempt("POST", `${page}/code`, { phone: SAM_PHONE })).toMatchObject(
		refusal(409, "opted_out"),
	);
});
