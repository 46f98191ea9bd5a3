import { Refusal } from "@porchlight/domain/refusal.js";
import { Unreachable } from "../../services/api.js";
import { expect, test } from "../support/fixtures.js";
import { gate } from "../support/gate.js";
import { startHttpGateway } from "../support/servers.js";
import { SAM_PHONE } from "../support/staff.js";
import { loseReply } from "../support/tablet.js";

const namesIn = ({ parties }) => parties.map(({ name }) => name);
const failWith = (status) => Promise.reject(Object.assign(new Refusal("any", "No."), { status }));

async function expectOnePartyAndOneText(server, manager) {
	await expect
		.poll(manager.snapshot)
		.toMatchObject({ parties: [{ name: "Sam" }], messages: [{ status: "sent" }] });
	expect(server.sms.sent).toHaveLength(1);
}

test("a write whose reply is lost is repeated: one party, one text", async ({
	server,
	manager,
	tablet,
}) => {
	let tries = 0;
	tablet.onWrite = (send) => ((tries += 1) < 3 ? loseReply(send) : send());
	tablet.addParty("Sam", { phone: SAM_PHONE });
	await tablet.drained();
	expect([tries, tablet.told]).toEqual([3, []]);
	await expectOnePartyAndOneText(server, manager);
});

test("the app is killed in mid-request: one party, one text", async ({
	server,
	manager,
	tablet,
}) => {
	const reply = gate();
	tablet.onEvent = () => {};
	tablet.onWrite = (send) => send().then(reply.pass);
	tablet.addParty("Sam", { phone: SAM_PHONE });
	await reply.reached;
	tablet.onWrite = (send) => send();
	await tablet.restart();
	expect(tablet.unsent()).toBe(1);
	await tablet.drained();
	await expectOnePartyAndOneText(server, manager);
	expect([namesIn(tablet.view()), tablet.told]).toEqual([["Sam"], []]);
});

for (const first of ["reply", "socket event", "next snapshot"]) {
	test(`nothing flickers or doubles when the ${first} comes first`, async ({ manager, tablet }) => {
		const tableId = await manager.addTable("T1");
		await manager.startShift("Ana", [tableId]);
		await tablet.until(({ view }) => view.shifts.length);
		const { revision } = tablet.view();
		const late = gate();
		if (first !== "socket event") tablet.onEvent = (deliver) => late.pass().then(deliver);
		if (first !== "reply")
			tablet.onWrite = (send) => send().then((answer) => late.pass().then(() => answer));

		tablet.act("setTableState", { tableId, state: "seated", guestCount: 3 });
		const shown = new Set();
		tablet.sync.store.subscribe(({ view }) =>
			shown.add(`${view.tables[0].state} ${view.shifts[0].guestsSeated}`),
		);
		await late.reached;
		if (first === "next snapshot") await tablet.sync.refresh();
		await tablet.until(({ view }) => view.revision > revision);
		late.open();
		await tablet.until(({ entries }) => entries.length === 0);
		expect([...shown]).toEqual(["seated 3"]);
	});
}

test("a snapshot that already holds an unanswered action does not have it applied again", async ({
	manager,
	tablet,
}) => {
	const sam = await manager.addParty("Sam");
	await tablet.until(({ view }) => view.parties.length);
	const reply = gate();
	tablet.onEvent = () => {};
	tablet.onWrite = (send) => send().then(reply.pass);
	tablet.act("editParty", { partyId: sam, size: 5 });
	await reply.reached;
	await manager.patch(`/parties/${sam}`, { size: 6 });
	await tablet.sync.refresh();
	expect(tablet.view().parties).toMatchObject([{ size: 6 }]);
});

test("a connection that flaps during replay keeps the order", async ({ manager, tablet }) => {
	await tablet.setConnected(false);
	const names = Array.from({ length: 25 }, (_, index) => `Party ${index}`);
	for (const name of names) tablet.addParty(name);
	const network = [
		(send) => send(),
		loseReply,
		() => Promise.reject(new Unreachable()),
		() => failWith(503),
		() => failWith(429),
	];
	let tries = 0;
	tablet.onWrite = (send) => network[(tries += 1) % network.length](send);
	await tablet.setConnected(true);
	await tablet.drained();
	expect(namesIn(await manager.snapshot())).toEqual(names);
});

for (const [what, answer] of [
	[
		"a captive portal's page with status 200",
		(response) => response.end("<html>Accept our terms</html>"),
	],
	["a portal's JSON", (response) => response.end('{"captive":true}')],
	["a proxy's 403", (response) => response.writeHead(403).end("Forbidden")],
	["a request that hangs", () => {}],
]) {
	test(`${what} counts as offline, and loses nothing`, async ({
		server,
		manager,
		newTablet,
		untilEnd,
	}) => {
		const portal = Object.assign(await untilEnd(startHttpGateway()), { answer });
		const tablet = await newTablet({ timing: { request: 1000 } });
		tablet.url = portal.url;
		tablet.addParty("Sam");
		await tablet.until(({ online }) => !online);
		expect(tablet.state().entries).toMatchObject([{ status: "queued", waited: true }]);
		tablet.url = server.url;
		await tablet.drained();
		expect(namesIn(await manager.snapshot())).toEqual(["Sam"]);
	});
}

test("a dropped socket event is made up for at the next one, and its news is still told", async ({
	server,
	manager,
	tablet,
}) => {
	const sam = await manager.addParty("Sam", { phone: SAM_PHONE });
	await tablet.until(({ view }) => view.messages[0]?.status === "sent");
	const dropped = gate();
	tablet.onEvent = dropped.pass;
	await server.sms.reply(SAM_PHONE, "five minutes");
	await dropped.reached;
	tablet.onEvent = (deliver) => deliver();
	await manager.addParty("Priya");
	await tablet.until(({ view }) => view.parties.length === 2);
	expect(tablet.told).toEqual([
		{ kind: "news", partyId: sam, title: "Sam replied", body: "five minutes" },
	]);
});

test("a dropped event with none after it is made up for by the slow timer", async ({
	manager,
	newTablet,
}) => {
	const tablet = await newTablet({ timing: { refetch: 50 } });
	tablet.onEvent = () => {};
	await manager.addParty("Sam");
	await expect.poll(() => namesIn(tablet.view())).toEqual(["Sam"]);
});

test("an action that always gets a 500 is set aside, and the rest go on", async ({
	manager,
	tablet,
}) => {
	tablet.onWrite = (send, { data }) => (data.name === "Cursed" ? failWith(500) : send());
	for (const name of ["Cursed", "Sam"]) tablet.addParty(name);
	await tablet.drained();
	expect([namesIn(await manager.snapshot()), namesIn(tablet.view())]).toEqual([["Sam"], ["Sam"]]);
	expect(tablet.told).toMatchObject([{ kind: "refusal", summary: "Add Cursed, party of 2" }]);
});
