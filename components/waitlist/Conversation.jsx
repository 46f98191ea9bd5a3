import { isUnread, messagesOf } from "@porchlight/domain/messages.js";
import { canText, isOpen } from "@porchlight/domain/parties.js";
import { formatPhone } from "@porchlight/domain/phone.js";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { PARTY_LOOKS } from "../../constants/statuses.js";
import { useAct } from "../../hooks/useAct.js";
import { usePartyActions } from "../../hooks/usePartyActions.js";
import { useProfile, useRestaurant } from "../../hooks/useRestaurant.js";
import { newId } from "../../services/ids.js";
import { replaceSheet } from "../../stores/useSheetStore.js";
import Button from "../ui/Button.jsx";
import IconButton from "../ui/IconButton.jsx";
import Input from "../ui/Input.jsx";
import Notice from "../ui/Notice.jsx";
import Sheet from "../ui/Sheet.jsx";
import Stack from "../ui/Stack.jsx";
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
	const [refusal, setRefusal] = useState(null);
	const hasDraft = draft.trim() !== "";
	const scroller = useRef(null);
	const showLatest = () => scroller.current?.scrollToEnd({ animated: false });

	useEffect(() => {
		if (newestUnread) act("readMessages", { partyId });
	}, [newestUnread, act, partyId]);

	function write(text) {
		setDraft(text);
		setRefusal(null);
	}

	function send() {
		if (hasDraft && act("sendMessage", { id: newId(), partyId, body: draft }, setRefusal))
			write("");
	}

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
			<Notice message={refusal?.message} />
			{canText(party) && (
				<Stack row>
					<Input
						aria-label="Write a text"
						placeholder="Write a text"
						enterKeyHint="send"
						value={draft}
						invalid={Boolean(refusal)}
						onChangeText={write}
						onSubmitEditing={send}
						style={styles.draft}
					/>
					<IconButton
						icon="send"
						label="Send"
						tone="amber"
						disabled={!hasDraft}
						onPress={send}
						style={styles.send}
					/>
				</Stack>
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

const styles = StyleSheet.create({ draft: { flex: 1 }, send: { width: 48, height: 48 } });
