import { ACTIONS } from "./actions.js";

// What only the device can know, because only it sees the actions that are still to come.

const partyIdOf = ({ name, args }) => (name === "addParty" ? args.id : args.partyId);

/** Whether the later actions leave an action's automatic text with no point, or no right number. */
export function isTextOvertaken(action, laterActions) {
	if (!ACTIONS[action.name].schema.shape.skipText) return false;
	const later = laterActions.filter((other) => partyIdOf(other) === partyIdOf(action));
	const lastWord = later.findLast(({ name }) =>
		["seatParty", "removeParty", "restoreParty"].includes(name),
	);
	const closed = Boolean(lastWord) && lastWord.name !== "restoreParty";
	return closed || later.some(({ name, args }) => name === "editParty" && args.phone !== undefined);
}

const idsMadeBy = ({ id, args }) => [id, args.id, ...(args.add ?? []).map((table) => table.id)];

const valuesIn = (value) =>
	value && typeof value === "object" ? Object.values(value).flatMap(valuesIn) : [value];

/** The later actions that name a row which `action` makes, or which one of them makes. */
export function dependentsOf(action, laterActions) {
	const missing = new Set(idsMadeBy(action));
	const dependents = [];
	for (const other of laterActions) {
		if (!valuesIn(other.args).some((value) => value && missing.has(value))) continue;
		dependents.push(other);
		for (const id of idsMadeBy(other)) missing.add(id);
	}
	return dependents;
}
