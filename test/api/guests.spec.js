import { HOUR } from "@porchlight/domain/time.js";
import { expect, test as base } from "../support/fixtures.js";
import { clientFor, openRestaurant, phoneNumber, refusal, SAM_PHONE } from "../support/staff.js";
import { setMonthlyUsage } from "../support/usage.js";

function guestOf(server, restaurant) {
	const page = clientFor(`${server.url}/public/${restaurant.publicSlug}`);
	const ask = (phone = SAM_PHONE) => page.attempt("POST", "/code", { phone });
	return {
		page,
		ask,
		async getCode() {
			await ask();
			return server.sms
				.textsTo(SAM_PHONE)
				.findLast((text) => /^\d{6}/.test(text))
				.slice(0, 6);
		},
		join: (code, fields) =>
			page.attempt("POST", "/join", {
				name: "Sam",
				size: 3,
				phone: "(202) 555-0143",
				code,
				...fields,
			}),
	};
}

const test = base.extend({
	guest: ({ server, manager }, provide) => provide(guestOf(server, manager.restaurant)),
});

test("the public answer has the wait and nothing about other guests", async ({
	server,
	manager,
	guest,
}) => {
	await manager.addParty("Priya", { phone: phoneNumber(1) });
	const lastHeard = server.clock.now();
	server.clock.advance(HOUR);
	const answer = await guest.page.get("?size=4");
	expect(answer).toEqual({
		name: "The Front Porch",
		listOpen: true,
		waiting: 1,
		quotedMin: 20,
		asOf: expect.any(String),
	});
	expect(answer.asOf <= lastHeard).toBe(true);
	expect(await guest.page.attempt("GET", "?size=21")).toMatchObject(refusal(400, "bad_input"));
});

test("twenty joins at once from one phone make one party", async ({ manager, guest }) => {
	const code = await guest.getCode();
	const answers = await Promise.all(Array.from({ length: 20 }, () => guest.join(code)));
	expect(answers.filter(({ status }) => status === 200)).toMatchObject([{ body: { position: 1 } }]);
	expect(await manager.snapshot()).toMatchObject({
		parties: [{ source: "remote", phone: SAM_PHONE }],
		usage: { partiesAdded: 1 },
	});
});

test("a code works only for its phone and restaurant, and bad input does not spend it", async ({
	server,
	guest,
}) => {
	const code = await guest.getCode();
	const elsewhere = guestOf(server, (await openRestaurant(server)).restaurant);
	expect(await elsewhere.join(code)).toMatchObject(refusal(401, "wrong_code"));
	expect(await guest.join(code, { phone: phoneNumber(1) })).toMatchObject(
		refusal(401, "wrong_code"),
	);
	expect(await guest.join(code, { size: 21 })).toMatchObject(
		refusal(400, "bad_input", { field: "size" }),
	);
	expect(await guest.join(code)).toMatchObject({ status: 200 });
});

test("a verified phone that is already on the list is shown its place", async ({
	manager,
	guest,
}) => {
	await manager.addParty("Priya");
	await manager.addParty("Sam", { phone: SAM_PHONE });
	expect(await guest.join(await guest.getCode())).toMatchObject({ body: { position: 2 } });
	expect((await manager.snapshot()).parties).toHaveLength(2);
});

test("a join whose answer was lost can be repeated, by the page that made it only", async ({
	guest,
}) => {
	const [code, id] = [await guest.getCode(), crypto.randomUUID()];
	const first = await guest.join(code, { id });
	expect(await guest.join(code, { id })).toEqual({ ...first, status: 200 });
	expect(await guest.join(code, { id: crypto.randomUUID() })).toMatchObject(
		refusal(401, "wrong_code"),
	);
});

test("a list closed between the code and the join refuses", async ({ manager, guest }) => {
	const code = await guest.getCode();
	await manager.patch("/", { listOpen: false });
	expect(await guest.join(code)).toMatchObject(refusal(409, "list_closed"));
});

test("what is already known is refused before a code is spent", async ({
	server,
	manager,
	guest,
}) => {
	await server.sms.reply(SAM_PHONE, "STOP");
	expect(await guest.ask()).toMatchObject(refusal(409, "opted_out"));
	await setMonthlyUsage(server.services, manager.restaurant.id, 100);
	expect(await guest.ask(phoneNumber(1))).toMatchObject(
		refusal(402, "list_full", { message: "List is full online; please see the host." }),
	);
	await manager.patch("/", { remoteJoinEnabled: false });
	expect(await guest.ask(phoneNumber(1))).toMatchObject(refusal(409, "remote_join_off"));
	expect(server.sms.sent).toEqual([]);
});

test("a code that could not be sent says so, and the one before still works", async ({
	server,
	guest,
}) => {
	const code = await guest.getCode();
	server.sms.onNextSend(() => Promise.reject(new Error("down")));
	expect(await guest.ask()).toMatchObject(refusal(503, "unavailable"));
	expect(await guest.join(code)).toMatchObject({ status: 200 });
});

test("a phone gets five codes an hour, and one caller a lobby's worth", async ({
	server,
	guest,
}) => {
	await Promise.all(Array.from({ length: 8 }, () => guest.ask()));
	expect(server.sms.sent).toHaveLength(5);
	for (let index = 100; index < 215; index += 1)
		expect(await guest.ask(phoneNumber(index))).toMatchObject({ status: 200 });
	expect(await guest.ask(phoneNumber(0))).toMatchObject(refusal(429, "too_fast"));
});

test("the private link confirms and cancels, changes nothing by being opened, and expires", async ({
	server,
	manager,
	guest,
}) => {
	await manager.addParty("Priya");
	const link = clientFor((await guest.join(await guest.getCode())).body.link);
	const sam = (await manager.snapshot()).parties[1].id;
	expect(await link.post("/confirm")).toEqual({ status: "waiting" });

	await manager.post(`/parties/${sam}/notify`);
	const html = await link.get("");
	expect(html).toContain("Your table is ready");
	expect(html).not.toContain("Priya");
	expect(await manager.party(sam)).toMatchObject({ status: "notified" });

	expect(await link.post("/confirm")).toEqual({ status: "confirmed" });
	expect(await link.post("/cancel")).toEqual({ status: "cancelled" });
	server.clock.advance(12 * HOUR);
	expect(await link.attempt("GET", "")).toMatchObject({
		status: 404,
		body: expect.stringContaining("expired"),
	});
});
