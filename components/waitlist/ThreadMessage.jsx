import { canRetry, FAILURE_REASONS, isOutgoing } from "@porchlight/domain/messages.js";
import { StyleSheet } from "react-native";
import { useClock } from "../../hooks/useClock.js";
import IconButton from "../ui/IconButton.jsx";
import SpeechBubble from "../ui/SpeechBubble.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

const STATUS_WORDS = {
	queued: "Queued",
	sent: "Sent",
	delivered: "Delivered",
	failed: "Failed",
	received: "Received",
};

export default function ThreadMessage({ message, party, onRetry }) {
	const clock = useClock();
	const outgoing = isOutgoing(message);
	const failed = message.status === "failed";
	return (
		<Stack gap="xs" role="group" aria-label={outgoing ? "Outgoing text" : "Reply"}>
			<Stack row style={outgoing && styles.ourSide}>
				{canRetry(message, party) && (
					<IconButton
						icon="refresh"
						tone="red"
						label="Retry this text"
						onPress={() => onRetry(message)}
					/>
				)}
				<SpeechBubble outgoing={outgoing} failed={failed}>
					{message.body || "(no text)"}
				</SpeechBubble>
			</Stack>
			<Text variant="caption" tone={failed ? "red" : "muted"} style={outgoing && styles.ourStatus}>
				{clock(message.at)} · {STATUS_WORDS[message.status]}
				{failed && `. ${FAILURE_REASONS[message.failure]}`}
			</Text>
		</Stack>
	);
}

const styles = StyleSheet.create({
	ourSide: { justifyContent: "flex-end" },
	ourStatus: { textAlign: "right" },
});
