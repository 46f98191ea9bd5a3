import { HOUR, MINUTE } from "@porchlight/domain/time.js";
import { SendFailure } from "../../server/texts/sendFailure.js";
import { expect, test } from "../support/fixtures.js";
import { gate } from "../support/gate.js";
import { startTestServer, WEBHOOK_SECRET } from "../support/servers.js";
import { occurredAt, openRestaurant, phoneNumber, refusal, SAM_PHONE } from "../support/staff.js";

const addSam = (staff) => staff.addParty("Sam", { size: 3, phone: SAM_PHONE });
const failWith =
	(...args) =>
	() =>
		Promise.reject(new SendFailure(...args));

async function addAndNotify(staff) {
	const sam = await addSam(staff);
	await staff.post(`/parties/${sam}/notify`);
	await expect
		.poll(() => staff.thread(sam))
		.toMatchObject([{ status: "sent" }, { status: "sent" }]);
	return sam;
}

test("adding and notifying send two texts, in order, and the first has the link and STOP", async ({
	server,
	manager,
}) => {
	await addAndNotify(manager);
	expect(server.sms.textsTo(SAM_PHONE)).toEqual([
		expect.stringMatching(/^The Front Porch: you're on the list.*\/p\/\w{16} .*STOP/),
		expect.stringContaining("your table is ready, Sam"),
	]);
});

for (const [reply, status] of [
	["omw", "confirmed"],
	[" Yes! ", "confirmed"],
	["On my way!", "confirmed"],
	["n", "cancelled"],
	["Cancel.", "cancelled"],
	["no problem, coming", "notified"],
]) {
	test(`the reply "${reply}" leaves a notified party ${status}, with a badge`, async ({
		server,
		manager,
	}) => {
		const sam = await addAndNotify(manager);
		await server.sms.reply(SAM_PHONE, reply);
		expect(await manager.party(sam)).toMatchObject({ status });
		expect((await manager.thread(sam)).at(-1)).toMatchObject({
			direction: "in",
			body: reply.trim(),
			read: false,
		});
	});
}

test("the webhook takes its secret in three ways, and without it changes nothing", async ({
	visitor,
	manager,
}) => {
	const sam = await addAndNotify(manager);
	const send = (query, headers) =>
		visitor.attempt("POST", `/sms/inbound${query}`, { from: "12025550143", body: "omw" }, headers);
	expect(await send("")).toMatchObject(refusal(401, "wrong_secret"));
	expect(await send("?token=guess")).toMatchObject(refusal(401, "wrong_secret"));
	expect(await manager.party(sam)).toMatchObject({ status: "notified" });

	await send(`?token=${WEBHOOK_SECRET}`);
	await send("", { Authorization: `Bearer ${WEBHOOK_SECRET}` });
	await send("", { Authorization: `Basic ${btoa(`anyone:${WEBHOOK_SECRET}`)}` });
	expect(await manager.thread(sam)).toHaveLength(5);
});

test("a sender in local form is not taken for a foreign number", async ({ server, manager }) => {
	const sam = await manager.addParty("Sam", { phone: "+12015550143" });
	await server.sms.reply("2015550143", "N");
	expect(await manager.party(sam)).toMatchObject({ status: "cancelled" });
});

test("a repeated webhook is stored once", async ({ server, manager }) => {
	const sam = await addAndNotify(manager);
	const deliver = () => server.sms.reply(SAM_PHONE, "five minutes", "provider-1");
	await Promise.all([deliver(), deliver()]);
	await deliver();
	expect(await manager.thread(sam)).toHaveLength(3);
});

test("a reply reaches a party that has closed, without reopening it", async ({
	server,
	manager,
}) => {
	const sam = await addAndNotify(manager);
	await manager.post(`/parties/${sam}/remove`, { status: "noshow" });
	await server.sms.reply(SAM_PHONE, "omw");
	expect(await manager.party(sam)).toMatchObject({ status: "noshow" });
	expect(await manager.thread(sam)).toHaveLength(3);
});

test("a phone waiting at two restaurants reaches neither, and is told once", async ({
	server,
	manager,
}) => {
	const rival = await openRestaurant(server);
	const [here, there] = [await addAndNotify(manager), await addAndNotify(rival)];
	await server.sms.reply(SAM_PHONE, "N");
	await server.sms.reply(SAM_PHONE, "N");
	expect([await manager.party(here), await rival.party(there)]).toMatchObject([
		{ status: "notified" },
		{ status: "notified" },
	]);
	expect(server.sms.textsTo(SAM_PHONE).slice(4)).toEqual([expect.stringContaining("use the link")]);
});

test("STOP opts a phone out at every restaurant, and START undoes it", async ({
	server,
	manager,
}) => {
	const sam = await addAndNotify(manager);
	await server.sms.reply(SAM_PHONE, "Stop");
	expect(await manager.party(sam)).toMatchObject({ status: "notified", optedOut: true });
	expect(
		await manager.attempt("POST", `/parties/${sam}/messages`, { id: "m", body: "Hi" }),
	).toMatchObject(refusal(409, "opted_out"));

	const rival = await openRestaurant(server);
	const there = await addSam(rival);
	await expect
		.poll(() => rival.thread(there))
		.toMatchObject([{ status: "failed", failure: "optedOut" }]);
	expect(await rival.party(there)).toMatchObject({ optedOut: true });
	expect(server.sms.sent).toHaveLength(2);

	await server.sms.reply(SAM_PHONE, "START");
	await rival.post(`/parties/${there}/notify`);
	await expect.poll(() => server.sms.sent).toHaveLength(3);
});

test("a failed text waits for the host's retry", async ({ server, manager }) => {
	server.sms.onNextSend(() => Promise.reject(new Error(`No route to ${SAM_PHONE}`)));
	const sam = await addSam(manager);
	await expect
		.poll(() => manager.thread(sam))
		.toMatchObject([{ status: "failed", failure: "unconfirmed" }]);
	await manager.post(`/messages/${(await manager.thread(sam))[0].id}/retry`);
	await expect.poll(() => manager.thread(sam)).toMatchObject([{ status: "sent", failure: null }]);
	expect(server.logs).toEqual([expect.not.stringContaining("5550143")]);
});

test("a gateway that says to slow down is tried again by itself", async ({ server, manager }) => {
	server.sms.onNextSend(failWith("rejected", { retryAfterMs: 1 }));
	await addAndNotify(manager);
	expect(server.sms.textsTo(SAM_PHONE)[0]).toContain("on the list");
});

test("automatic texts that were held up do not follow a party that has since left", async ({
	server,
	manager,
}) => {
	const slow = gate();
	server.sms.onNextSend(() => slow.pass().then(failWith("rejected", { retryAfterMs: 1 })));
	const sam = await addSam(manager);
	await slow.reached;
	await manager.post(`/parties/${sam}/notify`);
	await manager.post(`/parties/${sam}/messages`, { id: "scarf", body: "You left your scarf" });
	await manager.post(`/parties/${sam}/remove`, { status: "cancelled" });
	server.clock.advance(10_000);
	slow.open();
	await expect
		.poll(() => manager.thread(sam))
		.toMatchObject([{ failure: "overtaken" }, { failure: "overtaken" }, { status: "sent" }]);
	expect(server.sms.textsTo(SAM_PHONE)).toEqual(["You left your scarf"]);
});

test("a gateway that hangs holds up no write and no other party's text", async ({
	server,
	manager,
}) => {
	const hanging = gate();
	server.sms.onNextSend(hanging.pass);
	const sam = await addSam(manager);
	await hanging.reached;
	await manager.seat(sam, await manager.addTable("T1"));
	await manager.addParty("Priya", { phone: phoneNumber(1) });
	await expect.poll(() => server.sms.sent).toMatchObject([{ to: phoneNumber(1) }]);
	hanging.open();
});

test("a text that was claimed and never got an outcome fails, and is not sent again", async ({
	server,
	manager,
	untilEnd,
}) => {
	const hanging = gate();
	server.sms.onNextSend(hanging.pass);
	const sam = await addSam(manager);
	await hanging.reached;
	const successor = await untilEnd(
		startTestServer(server.databaseUrl, { now: () => server.clock.ago(-MINUTE) }),
	);
	await expect
		.poll(() => manager.thread(sam))
		.toMatchObject([{ status: "failed", failure: "unconfirmed" }]);
	expect(successor.sms.sent).toEqual([]);
	hanging.open();
});

test("reports move a text forward only, even one that comes before send() returns", async ({
	server,
	manager,
}) => {
	server.sms.onNextSend((id) => server.sms.report(id, "delivered"));
	const sam = await addSam(manager);
	await expect.poll(() => manager.thread(sam)).toMatchObject([{ status: "delivered" }]);
	for (const late of ["sent", "failed"]) await server.sms.report(server.sms.sent[0].id, late);
	expect(await manager.thread(sam)).toMatchObject([{ status: "delivered" }]);
});

test("a wrong number is corrected and texted again, in its place and with a new link", async ({
	server,
	visitor,
	manager,
}) => {
	const sam = await manager.addParty("Sam", { phone: phoneNumber(1) });
	await manager.addParty("Priya");
	await expect.poll(() => manager.thread(sam)).toMatchObject([{ status: "sent" }]);
	await server.sms.report(server.sms.sent[0].id, "undelivered");
	const { linkToken } = await manager.party(sam);

	await manager.patch(`/parties/${sam}`, { phone: "(202) 555-0143" });
	await expect
		.poll(() => manager.thread(sam))
		.toMatchObject([{ failure: "undelivered" }, { status: "sent" }]);
	expect(server.sms.textsTo(SAM_PHONE)).toEqual([expect.not.stringContaining(linkToken)]);
	expect((await manager.snapshot()).parties).toMatchObject([{ name: "Sam" }, { name: "Priya" }]);
	expect(await visitor.attempt("GET", `/p/${linkToken}`)).toMatchObject({ status: 404 });
});

test("an automatic text that is over an hour old is stored as failed", async ({
	server,
	manager,
}) => {
	const sam = await manager.addParty(
		"Sam",
		{ phone: SAM_PHONE },
		occurredAt(server.clock.ago(HOUR + MINUTE)),
	);
	expect(await manager.thread(sam)).toMatchObject([{ status: "failed", failure: "stale" }]);
});

for (const [kind, phone] of [
	["Jamaican", "+18762101234"],
	["premium-rate", "+19002345678"],
]) {
	test(`a ${kind} number is saved and not texted`, async ({ manager }) => {
		const party = await manager.addParty("Sam", { phone });
		await expect
			.poll(() => manager.thread(party))
			.toMatchObject([{ status: "failed", failure: "unreachable" }]);
	});
}

test("a starter restaurant's texts stop at 500 segments a day, and its actions do not", async ({
	server,
	manager,
}) => {
	const tenSegments = "李".repeat(640);
	for (let index = 0; index < 3; index += 1) {
		const party = await manager.addParty("Sam", { phone: phoneNumber(index), skipText: true });
		for (let texts = 0; texts < 17; texts += 1) {
			await manager.post(`/parties/${party}/messages`, {
				id: `${index}-${texts}`,
				body: tenSegments,
			});
		}
	}
	const capped = async () =>
		(await manager.snapshot()).messages.filter(({ failure }) => failure === "dailyLimit");
	await expect.poll(capped).toHaveLength(1);
	await expect.poll(() => server.sms.sent).toHaveLength(50);
});

test("SMS_DAILY_LIMIT caps all starter restaurants together", async ({ databaseUrl, untilEnd }) => {
	const server = await untilEnd(startTestServer(databaseUrl, { env: { SMS_DAILY_LIMIT: "2" } }));
	await addAndNotify(await openRestaurant(server));
	const rival = await openRestaurant(server);
	const late = await addSam(rival);
	await expect.poll(() => rival.thread(late)).toMatchObject([{ failure: "dailyLimit" }]);
});
