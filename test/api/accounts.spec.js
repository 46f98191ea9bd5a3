import { DAY, MINUTE } from "@porchlight/domain/time.js";
import { dumpDatabase } from "../support/databases.js";
import { expect, test } from "../support/fixtures.js";
import { codeFor, openRestaurant, PROFILE, refusal, signIn } from "../support/staff.js";

const email = "ana@example.com";
const verify = (visitor, code) =>
	visitor.attempt("POST", "/auth/verify", { email, code, deviceId: "tablet" });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

async function askForCode(server, visitor) {
	await visitor.post("/auth/code", { email });
	return codeFor(server, email);
}

test("an address is the same in any case and with spaces, and so is a pasted code", async ({
	server,
	visitor,
}) => {
	await visitor.post("/auth/code", { email: "  Ana@Example.COM " });
	const code = codeFor(server, email);
	expect(await verify(visitor, ` ${code.slice(0, 3)} ${code.slice(3)}\n`)).toMatchObject({
		status: 200,
	});
});

test("a code works once, even when it is sent twice at once", async ({ server, visitor }) => {
	const code = await askForCode(server, visitor);
	const answers = await Promise.all([verify(visitor, code), verify(visitor, code)]);
	expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test("a code lasts ten minutes", async ({ server, visitor }) => {
	const early = await askForCode(server, visitor);
	server.clock.advance(9 * MINUTE);
	expect(await verify(visitor, early)).toMatchObject({ status: 200 });
	const late = await askForCode(server, visitor);
	server.clock.advance(10 * MINUTE);
	expect(await verify(visitor, late)).toMatchObject(refusal(401, "wrong_code"));
});

test("a code dies after five wrong tries, and an address after twenty in a day", async ({
	server,
	visitor,
}) => {
	const guessWrongly = async (code, times) => {
		for (let tries = 0; tries < times; tries += 1) {
			expect(await verify(visitor, otherThan(code))).toMatchObject(refusal(401, "wrong_code"));
		}
	};
	const first = await askForCode(server, visitor);
	await guessWrongly(first, 5);
	expect(await verify(visitor, first)).toMatchObject(refusal(401, "wrong_code"));
	await guessWrongly(await askForCode(server, visitor), 14);
	expect(await verify(visitor, await askForCode(server, visitor))).toMatchObject(
		refusal(429, "too_fast"),
	);
});

test("an address gets five unused codes an hour, and used ones do not count", async ({
	server,
	visitor,
}) => {
	for (let signIns = 0; signIns < 7; signIns += 1) await signIn(server, email);
	for (let codes = 0; codes < 5; codes += 1) await askForCode(server, visitor);
	expect(await visitor.attempt("POST", "/auth/code", { email })).toMatchObject(
		refusal(429, "too_fast"),
	);
});

test("the answer does not tell whether an address is known", async ({ visitor, manager }) => {
	expect(await visitor.attempt("POST", "/auth/code", { email: manager.email })).toEqual(
		await visitor.attempt("POST", "/auth/code", { email }),
	);
});

test("two addresses in one are refused, not both mailed", async ({ server, visitor }) => {
	const answer = await visitor.attempt("POST", "/auth/code", {
		email: "a@example.com, b@example.com",
	});
	expect(answer).toMatchObject(refusal(400, "bad_input", { field: "email" }));
	expect(server.codes).toEqual([]);
});

test("neither codes nor tokens are stored as they are", async ({ server, visitor, manager }) => {
	const code = await askForCode(server, visitor);
	const { codes, sessions } = await dumpDatabase(server.databaseUrl);
	expect(Object.values(codes[0])).not.toContain(code);
	expect(JSON.stringify(sessions)).not.toContain(manager.token);
});

test("a tablet in use stays signed in, and one left in a drawer does not", async ({
	server,
	manager,
}) => {
	for (let months = 0; months < 4; months += 1) {
		server.clock.advance(60 * DAY);
		await manager.snapshot();
	}
	server.clock.advance(91 * DAY);
	expect(await manager.attempt("GET", "/snapshot")).toMatchObject(refusal(401, "signed_out"));
});

test("signing out other devices leaves this one, and signing out ends it", async ({
	server,
	manager,
}) => {
	const lost = await signIn(server, manager.email);
	await manager.account.post("/auth/sign-out-others");
	expect(await lost.account.attempt("GET", "/me")).toMatchObject({ status: 401 });
	expect(await manager.account.get("/me")).toMatchObject({ restaurants: [{ role: "manager" }] });
	await manager.account.post("/auth/sign-out");
	expect(await manager.account.attempt("GET", "/me")).toMatchObject({ status: 401 });
});

test("repeating Setup makes one restaurant, and nobody else can take its id", async ({
	server,
	manager,
}) => {
	const again = { ...PROFILE, id: manager.restaurant.id };
	expect(await manager.account.post("/restaurants", again)).toEqual(manager.restaurant);
	const stranger = await signIn(server);
	expect(await stranger.account.attempt("POST", "/restaurants", again)).toMatchObject(
		refusal(409, "already_exists"),
	);
});

test("slugs are readable, unique, made from any script, and survive a rename", async ({
	server,
	visitor,
}) => {
	const slugs = [];
	for (const name of ["José’s Café & Bar", "José's Cafe Bar", "北京饭店", "Пельменная", "🍕"]) {
		slugs.push((await openRestaurant(server, { name })).restaurant.publicSlug);
	}
	expect(slugs).toEqual([
		"joses-cafe-bar",
		"joses-cafe-bar-2",
		"bei-jing-fan-dian",
		"pelmennaya",
		"restaurant",
	]);

	const manager = await openRestaurant(server, { name: "Old Name" });
	await manager.patch("/", { name: "New Name" });
	expect(await visitor.get("/public/Old-Name")).toMatchObject({ name: "New Name" });
});
