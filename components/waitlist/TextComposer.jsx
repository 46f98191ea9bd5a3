import { useState } from "react";
import { StyleSheet } from "react-native";
import { useAct } from "../../hooks/useAct.js";
import { newId } from "../../services/ids.js";
import IconButton from "../ui/IconButton.jsx";
import Input from "../ui/Input.jsx";
import Notice from "../ui/Notice.jsx";
import Stack from "../ui/Stack.jsx";

export default function TextComposer({ partyId, draft, onDraft, onTyping }) {
	const act = useAct();
	const [refusal, setRefusal] = useState(null);
	const isEmpty = draft.trim() === "";

	function write(text) {
		onDraft(text);
		setRefusal(null);
	}

	function send() {
		if (!isEmpty && act("sendMessage", { id: newId(), partyId, body: draft }, setRefusal))
			write("");
	}

	return (
		<>
			<Notice message={refusal?.message} />
			<Stack row>
				<Input
					aria-label="Write a text"
					placeholder="Write a text"
					enterKeyHint="send"
					value={draft}
					invalid={Boolean(refusal)}
					onChangeText={write}
					onSubmitEditing={send}
					blurOnSubmit={false}
					onFocus={() => onTyping(true)}
					onBlur={() => onTyping(false)}
					style={styles.draft}
				/>
				<IconButton
					icon="send"
					label="Send"
					tone="amber"
					disabled={isEmpty}
					onPress={send}
					style={styles.send}
				/>
			</Stack>
		</>
	);
}

const styles = StyleSheet.create({ draft: { flex: 1 }, send: { width: 48, height: 48 } });
