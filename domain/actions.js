import { id } from "./fields.js";
import * as input from "./inputs.js";
import * as layout from "./rules/layout.js";
import * as messages from "./rules/messages.js";
import * as parties from "./rules/parties.js";
import { editRestaurant } from "./rules/restaurant.js";
import * as rooms from "./rules/rooms.js";
import * as seating from "./rules/seating.js";
import * as servers from "./rules/servers.js";
import * as shifts from "./rules/shifts.js";
import { setTableState, tableStateAsSeen } from "./rules/tableStates.js";

const actionFor = (role) => (route, body, rule, asSeen) => {
	const [method, path] = route.split(" ");
	const param = path.match(/:(\w+)/)?.[1];
	const schema = param ? body.extend({ [param]: id }) : body;
	return { role, method: method.toLowerCase(), path, param, schema, rule, asSeen };
};
const host = actionFor("host");
const manager = actionFor("manager");

/**
 * Every change that staff can make to live data: who may, its route under
 * /restaurants/:restaurantId, its body and its rule. The app's queue and the server both run on this.
 *
 * A rule is `(snapshot, args, context) => changes`, or throws a Refusal. The context holds the
 * action's `id`, when it happened (`at`), whether it `waited` for a connection, and `now`.
 * `asSeen` adds what the host saw at the tap, which the rule goes by if the action waited.
 */
// prettier-ignore
export const ACTIONS = {
	editRestaurant: host("PATCH /", input.restaurantEdit, editRestaurant),

	addRoom: manager("POST /rooms", input.named.extend({ id }), rooms.addRoom),
	editRoom: manager("PATCH /rooms/:roomId", input.roomEdit, rooms.editRoom),
	deleteRoom: manager("DELETE /rooms/:roomId", input.nothing, rooms.deleteRoom),

	addTable: manager("POST /tables", input.newTable, layout.addTable),
	editTable: manager("PATCH /tables/:tableId", input.tableLayout.partial(), layout.editTable),
	deleteTable: manager("DELETE /tables/:tableId", input.nothing, layout.deleteTable),
	arrangeTables: manager("PATCH /tables", input.tableBatch, layout.arrangeTables),
	setTableState: host("POST /tables/:tableId/state", input.tableState, setTableState, tableStateAsSeen),

	addParty: host("POST /parties", input.party.merge(input.texting).extend({ id }), parties.addParty),
	editParty: host("PATCH /parties/:partyId", input.party.merge(input.texting).partial(), parties.editParty),
	notifyParty: host("POST /parties/:partyId/notify", input.texting, parties.notifyParty),
	removeParty: host("POST /parties/:partyId/remove", input.removal, parties.removeParty),
	restoreParty: host("POST /parties/:partyId/restore", input.nothing, parties.restoreParty),
	seatParty: host("POST /parties/:partyId/seat", input.seating, seating.seatParty, seating.seatingAsSeen),
	moveParty: host("POST /parties/:partyId/move", input.seating, seating.moveParty, seating.seatingAsSeen),

	sendMessage: host("POST /parties/:partyId/messages", input.message, messages.sendMessage),
	readMessages: host("POST /parties/:partyId/read", input.reading, messages.readMessages, messages.threadAsSeen),
	retryMessage: host("POST /messages/:messageId/retry", input.texting, messages.retryMessage, messages.retryAsSeen),

	addServer: manager("POST /servers", input.named.extend({ id }), servers.addServer),
	editServer: manager("PATCH /servers/:serverId", input.serverEdit, servers.editServer),
	startShift: manager("POST /shifts", input.shiftEdit.extend({ id, serverId: id }), shifts.startShift),
	editShift: manager("PATCH /shifts/:shiftId", input.shiftEdit, shifts.editShift),
	endShift: manager("POST /shifts/:shiftId/end", input.nothing, shifts.endShift),
	reorderRotation: manager("PUT /rotation", input.rotation, shifts.reorderRotation),
};
