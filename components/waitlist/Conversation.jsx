import { isUnread, messagesOf } from "@porchlight/domain/messages.js";
import { canText, isOpen } from "@porchlight/domain/parties.js";
import { formatPhone } from "@porchlight/domain/phone.js";
import { useEffect, useRef, useState } from "react";
import { PARTY_LOOKS } from "../../constants/statuses.js";
import { useAct } from "../../hooks/useAct.js";
import { usePartyActions } from "../../hooks/usePartyActions.js";
import { useProfile, useRestaurant } from "../../hooks/useRestaurant.js";
import { replaceSheet } from "../../stores/useSheetStore.js";
import Button from "../ui/Button.jsx";
import Notice from "../ui/Notice.jsx";
import Sheet from "../ui/Sheet.jsx";
import Stack from "../ui/Stack.jsx";
import TextComposer from "./TextComposer.jsx";
import ThreadMessage from "./ThreadMessage.jsx";
import PartySheet from "./PartySheet.jsx";

function whyNoTexts({ phone, optedOut, name }) {
	if (!phone) return `${name} gave no phone number. Add one, or call out the name.`;
	return optedOut && "This guest opted out of texts and keeps their place. Call out the name.";
}

export default function Conversation({ party }) {
	const act = useAct();
	const { country } = useProfile();
	const { notify } = usePartyActions(party);
	const partyId = party.id;
	const thread = useRestaurant((view) => messagesOf(view, partyId));
	const newestUnread = thread.findLast(isUnread)?.id;
	const [draft, setDraft] = useState("");
	const [isTyping, setIsTyping] = useState(false);
	const hasDraft = draft.trim() !== "";
	const scroller = useRef(null);
	const showLatest = () => scroller.current?.scrollToEnd({ animated: false });

	useEffect(() => {
		if (newestUnread) act("readMessages", { partyId });
	}, [newestUnread, act, partyId]);

	const status = party.status === "confirmed" ? "On my way" : PARTY_LOOKS[party.status].label;
	const composer = (
		<Stack grow>
			{isOpen(party) && (
				<Stack row>
					<Button grow tone="amber" icon="notifications" label="Table ready" onPress={notify} />
					<Button
						grow
						icon="call-outline"
						label={party.phone ? "Edit number" : "Add number"}
						onPress={() => replaceSheet(<PartySheet party={party} />)}
					/>
				</Stack>
			)}
			{canText(party) && (
				<TextComposer partyId={partyId} draft={draft} onDraft={setDraft} onTyping={setIsTyping} />
			)}
		</Stack>
	);

	return (
		<Sheet
			title={party.name}
			subtitle={[
				status,
				`party of ${party.size}`,
				party.phone && formatPhone(party.phone, country).replaceAll(" ", "\u00a0"),
			]
				.filter(Boolean)
				.join(" · ")}
			unsaved={hasDraft && canText(party)}
			keepsTitle={!isTyping}
			scrollProps={{
				ref: scroller,
				tabIndex: 0,
				onContentSizeChange: showLatest,
				onLayout: showLatest,
			}}
			footer={(isOpen(party) || canText(party)) && composer}
		>
			{thread.map((message) => (
				<ThreadMessage
					key={message.id}
					message={message}
					party={party}
					onRetry={({ id }) => act("retryMessage", { messageId: id })}
				/>
			))}
			<Notice tone="amber" message={whyNoTexts(party)} />
		</Sheet>
	);
}
