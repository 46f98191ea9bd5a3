import { once } from "node:events";
import { io } from "socket.io-client";
import { expect, test } from "../support/fixtures.js";
import { openRestaurant, refusal } from "../support/staff.js";

function connect(server, token, restaurantId) {
	const socket = io(server.url, {
		auth: { token, restaurantId },
		transports: ["websocket"],
		reconnection: false,
		forceNew: true,
	});
	return Object.assign(socket, { stop: () => socket.close() });
}

const memberId = async (manager, { email }) =>
	(await manager.get("/members")).find((member) => member.email === email).id;

test("an invited host works the list, and is cut off at once when removed", async ({
	server,
	manager,
	untilEnd,
}) => {
	const host = await manager.hire("host");
	const socket = await untilEnd(connect(server, host.token, manager.restaurant.id));
	await once(socket, "connect");

	const [[event]] = await Promise.all([once(socket, "changes"), host.addParty("Sam")]);
	expect(event).toMatchObject({ revision: 1, changes: { parties: [{ name: "Sam" }] } });

	await Promise.all([
		once(socket, "disconnect"),
		manager.delete(`/members/${await memberId(manager, host)}`),
	]);
	expect(await host.attempt("GET", "/snapshot")).toMatchObject(refusal(404, "not_a_member"));
});

test("a socket needs the token of a member", async ({ server, manager, untilEnd }) => {
	const rival = await openRestaurant(server);
	for (const [token, reason] of [
		[rival.token, "not_a_member"],
		["made-up", "signed_out"],
		[{}, "signed_out"],
	]) {
		const socket = await untilEnd(connect(server, token, manager.restaurant.id));
		expect((await once(socket, "connect_error"))[0].message).toBe(reason);
	}
});

test("a host opens and closes the list, and changes no other setting", async ({ manager }) => {
	const host = await manager.hire("host");
	await host.patch("/", { listOpen: false });
	expect(await host.attempt("PATCH", "/", { listOpen: true, capacity: 5 })).toMatchObject(
		refusal(403, "wrong_role"),
	);
	expect((await host.snapshot()).restaurant).toMatchObject({ listOpen: false, capacity: 80 });
});

test("the last manager can be neither removed nor demoted", async ({ manager }) => {
	const path = `/members/${await memberId(manager, manager)}`;
	expect(await manager.attempt("DELETE", path)).toMatchObject(refusal(409, "last_manager"));
	expect(await manager.attempt("PATCH", path, { role: "host" })).toMatchObject(
		refusal(409, "last_manager"),
	);
});

test("two managers who remove each other at once leave one", async ({ manager }) => {
	const other = await manager.hire("manager");
	const [first, second] = [await memberId(manager, manager), await memberId(manager, other)];
	const answers = await Promise.all([
		manager.attempt("DELETE", `/members/${second}`),
		other.attempt("DELETE", `/members/${first}`),
	]);
	expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});

test("an address is on the staff once, however it is typed", async ({ manager }) => {
	const again = { email: ` ${manager.email.toUpperCase()}`, role: "host" };
	expect(await manager.attempt("POST", "/members", again)).toMatchObject(
		refusal(409, "already_member"),
	);
});
