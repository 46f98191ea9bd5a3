import { useSessionStore } from "../../stores/useSessionStore.js";
import { openSheet, replaceSheet, useSheetStore } from "../../stores/useSheetStore.js";
import { showToast } from "../../stores/useToastStore.js";
import UpgradeSheet from "../settings/UpgradeSheet.jsx";
import ConversationSheet from "../waitlist/ConversationSheet.jsx";
import AttentionSheet from "./AttentionSheet.jsx";

const opening = (label, sheet) => ({ label, onPress: () => replaceSheet(sheet) });

const review = opening("Review", <AttentionSheet />);

/** How the host hears, on any screen, of what guests did and of what became of her own changes. */
export const announcementsThrough = (push) => ({
	news({ partyId, title, body }) {
		const action = opening("Open", <ConversationSheet partyId={partyId} />);
		push.notify(useSessionStore.getState().deviceId, title, body, action.onPress);
		showToast({
			slot: "news",
			tone: "amber",
			title,
			body,
			action,
		});
	},

	refusal({ summary, refusal }) {
		if (refusal.code === "monthly_limit" && !useSheetStore.getState().sheet)
			openSheet(<UpgradeSheet />);
		else
			showToast({
				tone: "red",
				title: `Not saved: ${summary}`,
				body: refusal.message,
				action: review,
			});
	},

	notice: ({ summary, notice }) =>
		showToast({ tone: "amber", title: summary, body: notice, action: review }),
});
