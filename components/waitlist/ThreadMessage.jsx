import { canRetry, FAILURE_REASONS, isOutgoing } from "@porchlight/domain/messages.js";
import { formatClock } from "@porchlight/domain/time.js";
import { StyleSheet } from "react-native";
import { useProfile } from "../../hooks/useRestaurant.js";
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
	const restaurant = useProfile();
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
				{formatClock(message.at, restaurant)} · {STATUS_WORDS[message.status]}
				{failed && `. ${FAILURE_REASONS[message.failure]}`}
			</Text>
		</Stack>
	);
}

const styles = StyleSheet.create({
	ourSide: { justifyContent: "flex-end" },
	ourStatus: { textAlign: "right" },
});
