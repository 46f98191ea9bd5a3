import * as field from "./fields.js";
import { ROOM, TABLE_SIZE } from "./floor/measures.js";
import { LIMITS } from "./limits.js";
import { REMOVED_STATUSES } from "./parties.js";
import { COUNTRIES } from "./phone.js";
import { ROLES } from "./roles.js";
import { TABLE_SHAPES, TABLE_STATES } from "./tables.js";
import { unknownPlaceholderIn } from "./templates.js";
import { timeZoneNames } from "./time.js";

// What each form and each request may hold.

const { id, flag, record } = field;

export const nothing = record({});
export const named = record({ name: field.requiredLine("a name") });

export const codeRequest = record({ email: field.email });
export const codeEntry = record({ code: field.sixDigitCode });
export const signIn = codeRequest.merge(codeEntry).extend({ deviceId: id });

export const member = record({ email: field.email, role: field.oneOf(ROLES) });
export const licenseKey = record({ key: field.requiredLine("your license key") });
export const deviceEdit = record({
	pushToken: field.optionalText("a push token", 255).nullable(),
	trainingDone: flag,
}).partial();

export const profile = record({
	name: field.requiredLine("the restaurant's name"),
	timeZone: field.nameFrom(timeZoneNames(), "Choose a time zone, like America/New_York."),
	country: field.nameFrom(COUNTRIES, "Choose a country, like US."),
	capacity: field.wholeNumber("Capacity", 1, LIMITS.capacity),
	defaultQuoteMin: field.wholeNumber("The quote", 0, LIMITS.quoteMin),
});

export const setup = profile.extend({ remoteJoinEnabled: flag });

const template = field.requiredText("the text", LIMITS.templateLength).refine(
	(text) => !unknownPlaceholderIn(text),
	(text) => ({
		message: `${unknownPlaceholderIn(text)} isn't a placeholder that Porchlight knows.`,
	}),
);

const withoutCancel = template.refine(
	(text) => !/\bCANCEL\b/.test(text),
	"Ask guests to reply N instead. Carriers take CANCEL as opting out of all texts.",
);
const FIRST_TEXT_NEEDS = [/\{\s*restaurant\s*\}/i, /\{\s*link\s*\}/i, /\bSTOP\b/];

export const templates = record({
	added: withoutCancel.refine(
		(text) => FIRST_TEXT_NEEDS.every((part) => part.test(text)),
		"The first text needs {restaurant}, {link} and the word STOP, so that guests can opt out.",
	),
	ready: withoutCancel,
});

export const restaurantEdit = setup
	.extend({ listOpen: flag, templates: templates.partial() })
	.partial();

export const roomEdit = named
	.extend({ order: field.wholeNumber("The order", 0, LIMITS.rooms) })
	.partial();

export const tableLayout = record({
	roomId: id,
	label: field.requiredLine("a label", LIMITS.labelLength),
	seats: field.wholeNumber("Seats", 1, LIMITS.tableSeats),
	shape: field.oneOf(TABLE_SHAPES),
	x: field.number("x", -ROOM.width, ROOM.width * 2),
	y: field.number("y", -ROOM.height, ROOM.height * 2),
	w: field.number("The width", TABLE_SIZE.min, TABLE_SIZE.max),
	h: field.number("The depth", TABLE_SIZE.min, TABLE_SIZE.max),
	rotation: field.number("The angle", -360, 720),
});

export const newTable = tableLayout.extend({
	id,
	shiftId: id.optional(),
	rotation: tableLayout.shape.rotation.default(0),
});

export const tableRow = tableLayout
	.pick({ label: true })
	.extend({ count: field.wholeNumber("The count", 1, LIMITS.tablesInRow) });

export const tableBatch = record({
	add: field.listOf(newTable, LIMITS.tables),
	edit: field.listOf(tableLayout.partial().extend({ id }), LIMITS.tables),
	remove: field.listOf(id, LIMITS.tables),
}).partial();

export const tableState = record({
	state: field.oneOf(TABLE_STATES),
	guestCount: field.wholeNumber("Guests", 0, LIMITS.partySize).optional(),
	seatedAt: field.time.nullish(),
	override: flag.optional(),
	currentPartyId: id.nullish(),
	shiftId: id.nullish(),
	undoes: id.optional(),
});

export const party = named.extend({
	size: field.wholeNumber("The party size", 1, LIMITS.partySize),
	phone: field.typedPhone.nullish(),
	quotedMin: field.wholeNumber("The quote", 0, LIMITS.quoteMin).optional(),
	notes: field.optionalText("notes", LIMITS.notesLength).optional(),
});

export const partyForm = (country) => party.extend({ phone: field.phoneIn(country) });
export const texting = record({ skipText: flag.optional() });
export const seating = record({ tableId: id, shiftId: id.nullish(), override: flag.optional() });
export const removal = record({ status: field.oneOf(REMOVED_STATUSES) });
export const message = record({ id, body: field.requiredText("a text", LIMITS.textLength) });
export const reading = record({ through: field.time.optional() });

export const guestDetails = record({
	name: field.requiredLine("your name"),
	size: field.wholeNumber("The party size", 1, LIMITS.remotePartySize),
	phone: field.typedPhone,
});
// The page sends the name and size too, so that a mistake in them is caught before a code is spent.
export const guestCodeRequest = guestDetails.partial({ name: true, size: true });
export const guestJoin = guestDetails.merge(codeEntry).extend({ id: id.min(32).optional() });

export const serverEdit = named.extend({ active: flag }).partial();
export const shiftEdit = record({
	startAt: field.time,
	tableIds: field.listOf(id, LIMITS.tables),
}).partial();
export const rotation = record({ shiftIds: field.listOf(id, LIMITS.servers) });
