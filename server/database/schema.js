import { PARTY_STATUSES } from "@porchlight/domain/parties.js";
import { ROLES } from "@porchlight/domain/roles.js";
import { TABLE_SHAPES, TABLE_STATES } from "@porchlight/domain/tables.js";
import {
	bigint,
	boolean,
	date,
	double,
	foreignKey,
	index,
	int,
	json,
	mysqlEnum,
	mysqlTable,
	primaryKey,
	text,
	unique,
	varchar,
} from "drizzle-orm/mysql-core";
import { hash, identifier, instant, keyWithinRestaurant } from "./columns.js";

const name = () => varchar({ length: 80 }).notNull();
const day = () => date({ mode: "string" }).notNull();
const restaurantId = () =>
	identifier()
		.notNull()
		.references(() => restaurants.id);
const userId = () =>
	identifier()
		.notNull()
		.references(() => users.id);
const ownedRow = () => ({ id: identifier().notNull(), restaurantId: restaurantId() });

const belongsTo = (name, row, column, parent) =>
	foreignKey({
		name,
		columns: [row.restaurantId, column],
		foreignColumns: [parent.restaurantId, parent.id],
	});

export const users = mysqlTable("users", {
	id: identifier().primaryKey(),
	email: varchar({ length: 254 }).notNull().unique(),
});

export const sessions = mysqlTable("sessions", {
	tokenHash: hash().primaryKey(),
	userId: userId(),
	deviceId: identifier().notNull(),
	lastUsedAt: instant().notNull(),
});

export const codes = mysqlTable("codes", {
	subjectHash: hash().primaryKey(),
	codeHash: hash().notNull(),
	triesLeft: int().notNull(),
	expiresAt: instant().notNull(),
});

// The shape that rate-limiter-flexible expects.
export const rateLimits = mysqlTable("rate_limits", {
	key: varchar({ length: 255 }).primaryKey(),
	points: int().notNull().default(0),
	expire: bigint({ mode: "number", unsigned: true }),
});

export const restaurants = mysqlTable("restaurants", {
	id: identifier().primaryKey(),
	name: name(),
	timeZone: varchar({ length: 64 }).notNull(),
	country: varchar({ length: 2 }).notNull(),
	capacity: int().notNull(),
	defaultQuoteMin: int().notNull(),
	remoteJoinEnabled: boolean().notNull(),
	listOpen: boolean().notNull(),
	publicSlug: varchar({ length: 64 }).notNull().unique("restaurants_slug"),
	templates: json().notNull(),
	createdAt: instant().notNull(),
	revision: bigint({ mode: "number" }).notNull().default(0),
});

export const members = mysqlTable(
	"members",
	{ ...ownedRow(), userId: userId(), role: mysqlEnum(ROLES).notNull(), lastSeenAt: instant() },
	(row) => [keyWithinRestaurant(row), unique("members_once").on(row.userId, row.restaurantId)],
);

export const devices = mysqlTable(
	"devices",
	{
		...ownedRow(),
		tier: mysqlEnum(["starter", "unlimited"]).notNull().default("starter"),
		subscriptionExpiresAt: instant(),
		pushToken: varchar({ length: 255 }),
		trainingDone: boolean().notNull().default(false),
	},
	(row) => [keyWithinRestaurant(row)],
);

export const licenses = mysqlTable("licenses", {
	keyHash: hash().primaryKey(),
	months: int().notNull(),
	redeemedAt: instant(),
});

export const rooms = mysqlTable(
	"rooms",
	{ ...ownedRow(), name: name(), order: int().notNull() },
	(row) => [keyWithinRestaurant(row)],
);

export const tables = mysqlTable(
	"dining_tables",
	{
		...ownedRow(),
		roomId: identifier().notNull(),
		label: varchar({ length: 8 }).notNull(),
		// The label as the rules fold it, because no collation agrees with them.
		labelKey: varchar({ length: 160 }),
		seats: int().notNull(),
		shape: mysqlEnum(TABLE_SHAPES).notNull(),
		x: double().notNull(),
		y: double().notNull(),
		w: double().notNull(),
		h: double().notNull(),
		rotation: double().notNull(),
		state: mysqlEnum(TABLE_STATES).notNull(),
		stateAt: instant(),
		seatedAt: instant(),
		currentPartyId: identifier(),
		guestCount: int().notNull(),
	},
	(row) => [
		keyWithinRestaurant(row),
		unique("tables_label").on(row.restaurantId, row.labelKey),
		belongsTo("tables_room", row, row.roomId, rooms),
	],
);

export const servers = mysqlTable(
	"servers",
	{ ...ownedRow(), name: name(), active: boolean().notNull(), colorIndex: int().notNull() },
	(row) => [keyWithinRestaurant(row)],
);

export const shifts = mysqlTable(
	"shifts",
	{
		...ownedRow(),
		serverId: identifier().notNull(),
		date: day(),
		startAt: instant().notNull(),
		endAt: instant(),
		tableIds: json().notNull(),
		rotationOrder: int().notNull(),
		seatings: json().notNull(),
		guestsSeated: int().notNull(),
		lastSeatedAt: instant(),
	},
	(row) => [
		keyWithinRestaurant(row),
		index("shifts_recent").on(row.restaurantId, row.endAt),
		index("shifts_by_date").on(row.restaurantId, row.date),
		belongsTo("shifts_server", row, row.serverId, servers),
	],
);

export const parties = mysqlTable(
	"parties",
	{
		...ownedRow(),
		name: name(),
		size: int().notNull(),
		phone: varchar({ length: 20 }),
		optedOut: boolean().notNull(),
		linkToken: varchar({ length: 22 }).unique("parties_link"),
		notes: varchar({ length: 500 }).notNull(),
		source: mysqlEnum(["walkin", "remote"]).notNull(),
		status: mysqlEnum(PARTY_STATUSES).notNull(),
		quotedMin: int().notNull(),
		createdAt: instant().notNull(),
		notifiedAt: instant(),
		confirmedAt: instant(),
		seatedAt: instant(),
		tableId: identifier(),
		shiftId: identifier(),
		closedAt: instant(),
		// The hour that counts this party, and whether that hour has been summed since it last changed.
		date: day(),
		hour: int().notNull(),
		filed: boolean().notNull(),
	},
	(row) => [
		keyWithinRestaurant(row),
		index("parties_recent").on(row.restaurantId, row.closedAt),
		index("parties_by_date").on(row.date, row.restaurantId),
		index("parties_by_phone").on(row.phone),
		index("parties_unfiled").on(row.filed, row.restaurantId),
	],
);

export const messages = mysqlTable(
	"messages",
	{
		...ownedRow(),
		partyId: identifier().notNull(),
		direction: mysqlEnum(["out", "in"]).notNull(),
		template: mysqlEnum(["added", "ready"]),
		body: text().notNull(),
		providerId: varchar({ length: 255 }),
		status: mysqlEnum(["queued", "sent", "delivered", "failed", "received"]).notNull(),
		failure: varchar({ length: 20 }),
		at: instant().notNull(),
		read: boolean().notNull(),
		claimedAt: instant(),
	},
	(row) => [
		keyWithinRestaurant(row),
		index("messages_outbox").on(row.status, row.at),
		index("messages_by_provider").on(row.providerId),
		belongsTo("messages_party", row, row.partyId, parties).onDelete("cascade"),
	],
);

export const optOuts = mysqlTable("opt_outs", { phoneHash: hash().primaryKey() });

/** What the gateway has told us about each text, so that its calls may repeat or come early. */
export const gatewayReceipts = mysqlTable(
	"gateway_receipts",
	{
		providerId: varchar({ length: 255 }).notNull(),
		status: mysqlEnum(["delivered", "failed", "received"]).notNull(),
		at: instant().notNull(),
	},
	(row) => [primaryKey({ columns: [row.providerId, row.status] })],
);

/** Every action that has been applied, so that a repeat changes nothing. */
export const actions = mysqlTable(
	"actions",
	{
		...ownedRow(),
		deviceId: identifier().notNull(),
		revision: bigint({ mode: "number" }).notNull(),
		at: instant().notNull(),
		receivedAt: instant().notNull(),
		notice: varchar({ length: 255 }),
	},
	(row) => [
		keyWithinRestaurant(row),
		index("actions_by_device").on(row.restaurantId, row.deviceId, row.revision),
		index("actions_by_age").on(row.receivedAt),
	],
);

export const monthlyUsage = mysqlTable(
	"monthly_usage",
	{
		restaurantId: restaurantId(),
		month: varchar({ length: 7 }).notNull(),
		deviceId: identifier().notNull(),
		partiesAdded: int().notNull(),
	},
	(row) => [primaryKey({ columns: [row.restaurantId, row.month, row.deviceId] })],
);

export const dailyStats = mysqlTable(
	"daily_stats",
	{
		restaurantId: restaurantId(),
		date: day(),
		hour: int().notNull(),
		parties: int().notNull(),
		seated: int().notNull(),
		noShows: int().notNull(),
		avgWaitMin: double(),
		medianWaitMin: double(),
		waitTally: json().notNull(),
		// The same figures for just those of the hour's parties that have been erased.
		erased: json().notNull(),
	},
	(row) => [primaryKey({ columns: [row.restaurantId, row.date, row.hour] })],
);
