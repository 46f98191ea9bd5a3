import { countOf } from "@porchlight/domain/text.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { countUnsavedActions } from "../../services/sync/deviceStorage.js";
import { askToConfirm } from "../ui/ConfirmSheet.jsx";

export async function confirmSignOut(signOut) {
	const unsaved = await countUnsavedActions(AsyncStorage);
	askToConfirm({
		title: "Sign out?",
		body: unsaved
			? `${countOf(unsaved, "change has", "changes have")} not reached the server, and will be lost. Stay signed in until you're back online to keep your work.`
			: "Guests' details will be cleared from this device. Everything stays safe on the server.",
		confirmLabel: unsaved ? "Sign out anyway" : "Sign out",
		destructive: true,
		onConfirm: signOut,
	});
}
