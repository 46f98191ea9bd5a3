import { Refusal } from "../refusal.js";

export function editRestaurant({ restaurant }, edits, { role }) {
	if (role !== "manager" && Object.keys(edits).some((field) => field !== "listOpen")) {
		throw new Refusal("wrong_role", "Only a manager can change the restaurant's settings.");
	}
	const templates = { ...restaurant.templates, ...edits.templates };
	return { restaurant: { ...restaurant, ...edits, templates } };
}
