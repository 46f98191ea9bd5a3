import { guestNews } from "@porchlight/domain/news.js";
import { matchesSearch, partiesOnList, placeInLine } from "@porchlight/domain/parties.js";
import { quoteFor } from "@porchlight/domain/quote.js";
import { intentOf } from "@porchlight/domain/replies.js";
import { receiveReply } from "@porchlight/domain/rules/guests.js";
import { recordDelivery } from "@porchlight/domain/rules/messages.js";
import { usageLevel } from "@porchlight/domain/usage.js";
import { anEvening } from "../support/evening.js";
import { SAM_PHONE } from "../support/staff.js";

let evening;
const reply = (body) => evening.run(receiveReply, { partyId: "Sam", body, intent: intentOf(body) });
const notify = () => evening.act("notifyParty", { partyId: "Sam" });

describe("a party on the list", () => {
	beforeEach(() => {
		evening = anEvening();
		evening.addParty("Sam", 3, { phone: SAM_PHONE });
		evening.pass(1);
	});

	test("a yes before the ready text only badges", () => {
		reply("yes");
		expect(evening.party("Sam").status).toBe("waiting");
	});

	test("notifying again keeps it confirmed", () => {
		notify();
		reply("Y");
		evening.pass(5);
		notify();
		expect(evening.party("Sam")).toMatchObject({ status: "confirmed", notifiedAt: evening.now });
	});

	test("correcting its number forgets what the wrong number answered", () => {
		notify();
		reply("yes?");
		evening.act("editParty", { partyId: "Sam", phone: "202 555 0101" });
		expect(evening.party("Sam")).toMatchObject({ status: "waiting", confirmedAt: null });
	});

	test("a text that was queued again ignores the outcome of its earlier try", () => {
		const [{ id: messageId, at: queuedAt }] = evening.snapshot.messages;
		evening.run(recordDelivery, { messageId, status: "failed" });
		evening.act("retryMessage", { messageId });
		evening.run(recordDelivery, { messageId, queuedAt, status: "sent" });
		expect(evening.snapshot.messages).toMatchObject([{ status: "queued" }]);
	});

	test("its ready text cannot be retried once it has left", () => {
		const { id } = evening.act("notifyParty", { partyId: "Sam", skipText: true });
		reply("N");
		expect(() => evening.act("retryMessage", { messageId: id })).toThrow("can't be sent again");
	});

	test("seating it clears the badge of what it texted on the way", () => {
		reply("omw");
		evening.addTable("T1");
		expect(evening.seat("Sam", "T1").messages).toMatchObject([{ body: "omw", read: true }]);
	});

	test("one with no phone is notified without a text", () => {
		evening.addParty("Walt");
		expect(evening.act("notifyParty", { partyId: "Walt" })).toMatchObject({
			parties: [{ status: "notified" }],
			messages: [],
		});
	});

	test("restoring returns it to its place and status, with no text and no second count", () => {
		evening.addParty("Priya");
		notify();
		evening.act("removeParty", { partyId: "Sam", status: "noshow" });
		evening.act("restoreParty", { partyId: "Sam" });
		expect(evening.party("Sam")).toMatchObject({ status: "notified", closedAt: null });
		expect(placeInLine(evening.snapshot, "Sam")).toBe(1);
		expect([evening.snapshot.messages.length, evening.snapshot.usage.partiesAdded]).toEqual([2, 2]);
	});

	test("a guest's cancellation is news, and stays on the list until a host has seen it", () => {
		const before = evening.snapshot;
		reply("N");
		expect(guestNews(before, evening.snapshot)).toMatchObject([{ title: "Sam left the list" }]);
		expect(partiesOnList(evening.snapshot)).toMatchObject([{ status: "cancelled" }]);
		evening.act("readMessages", { partyId: "Sam" });
		expect(partiesOnList(evening.snapshot)).toEqual([]);
	});

	test("reading a thread offline leaves the badge on a reply that the host never saw", () => {
		reply("five minutes");
		const deliver = evening.tapOffline("readMessages", { partyId: "Sam" });
		evening.pass(1);
		reply("make that ten");
		deliver();
		expect(evening.snapshot.messages.filter(({ read }) => !read)).toMatchObject([
			{ body: "make that ten" },
		]);
	});

	test("past twenty texts, Notify still works and its text fails; free text is refused", () => {
		for (let texts = 1; texts < 20; texts += 1) notify();
		expect(notify().messages).toMatchObject([{ status: "failed", failure: "partyLimit" }]);
		expect(() => evening.act("sendMessage", { id: "m", partyId: "Sam", body: "Hi" })).toThrow(
			"20 texts at most",
		);
	});

	test("a name that looks like a placeholder stays as it is", () => {
		evening.act("editParty", { partyId: "Sam", name: "{link} $& O’Brien" });
		expect(notify().messages[0].body).toContain("ready, {link} $& O'Brien!");
	});
});

describe("the quote", () => {
	function seatAfter(name, minutes) {
		evening.addTable(name);
		evening.addParty(name);
		evening.pass(minutes);
		evening.seat(name, name);
	}
	const quote = (size) => quoteFor(evening.snapshot, size, evening.now);

	beforeEach(() => {
		evening = anEvening({ defaultQuoteMin: 18 });
	});

	test("is the default alone, rounded, when nobody was seated in the last hour", () => {
		seatAfter("Early", 45);
		evening.pass(61);
		evening.addParty("Ahead", 6);
		expect(quote(2)).toBe(20);
	});

	test("is the median wait, halves up, plus five for each party ahead that is at least as large", () => {
		seatAfter("A", 10);
		seatAfter("B", 15);
		expect(quote(2)).toBe(15);
		for (const size of [2, 4, 6]) evening.addParty(`of${size}`, size);
		expect([quote(2), quote(4), quote(7)]).toEqual([30, 25, 15]);
	});
});

test("party 101 is refused, while those on the list are still served", () => {
	evening = anEvening();
	for (let count = 0; count < 100; count += 1) evening.addParty(`p${count}`);
	evening.act("removeParty", { partyId: "p0", status: "cancelled" });
	expect(() => evening.addParty("Late")).toThrow("Upgrade");
	expect(evening.act("notifyParty", { partyId: "p1" }).parties).toHaveLength(1);
	expect([79, 80, 100].map((partiesAdded) => usageLevel({ partiesAdded, limit: 100 }))).toEqual([
		"fine",
		"near",
		"full",
	]);
});

test.each([
	["jose", true],
	["OBRIEN", true],
	["o'brien", true],
	["0143", true],
	["(202) 555", true],
	["josh", false],
	["9999", false],
])("searching for %s", (search, found) => {
	expect(matchesSearch({ name: "José O’Brien", phone: SAM_PHONE }, search)).toBe(found);
});
