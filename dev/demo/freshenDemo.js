import { arrangeTables } from "@porchlight/domain/rules/layout.js";
import { addRoom } from "@porchlight/domain/rules/rooms.js";
import { addServer } from "@porchlight/domain/rules/servers.js";
import { MINUTE, shiftTime } from "@porchlight/domain/time.js";
import { eq } from "drizzle-orm";
import { findOrCreateUser } from "../../server/accounts/users.js";
import { members, restaurants } from "../../server/database/schema.js";
import { createRestaurant } from "../../server/restaurants/createRestaurant.js";
import { addMember } from "../../server/staff/members.js";
import { setMonthlyUsage } from "../../test/support/usage.js";
import { DEMO_LOGINS } from "../logins.js";
import { ROOMS, SERVERS } from "./floor.js";
import { inventHistory } from "./history.js";
import { SERVICE_BEGAN, stageService } from "./service.js";

const DEMO = {
	id: "demo",
	name: "Juniper & Rye",
	timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
	country: "US",
	capacity: 90,
	defaultQuoteMin: 20,
	remoteJoinEnabled: true,
};

async function build(services, happen) {
	const { db, now } = services;
	const manager = await findOrCreateUser(db, DEMO_LOGINS.manager);
	await createRestaurant(services, DEMO, manager.id);
	await addMember(db, DEMO.id, { email: DEMO_LOGINS.host, role: "host" });
	await db.update(members).set({ lastSeenAt: now() }).where(eq(members.restaurantId, DEMO.id));
	for (const { id, name, tables } of ROOMS) {
		await happen(0, addRoom, { id, name });
		await happen(0, arrangeTables, { add: tables.map((table) => ({ ...table, roomId: id })) });
	}
	for (const server of SERVERS) await happen(0, addServer, server);
}

/** Makes the demo restaurant if it is missing, and starts a new service in it if nobody has worked it lately. */
export async function freshenDemo(services) {
	const { db, live, now } = services;
	const ago = (minutes) => shiftTime(now(), -minutes * MINUTE);
	const happen = (minutesAgo, rule, args) =>
		live.write(DEMO.id, rule, args, { occurredAt: ago(minutesAgo) });
	if (!(await db.$count(restaurants, eq(restaurants.id, DEMO.id)))) await build(services, happen);

	const snapshot = await live.read(DEMO.id);
	const activity = [
		...snapshot.parties.map((party) => party.createdAt),
		...snapshot.tables.map((table) => table.stateAt),
	];
	if (!activity.some((time) => time > ago(SERVICE_BEGAN))) {
		await inventHistory(services, snapshot.restaurant, { serverIds: SERVERS.map(({ id }) => id) });
		await setMonthlyUsage(services, DEMO.id, 30);
		await stageService(snapshot, happen);
	}
	return snapshot.restaurant;
}
