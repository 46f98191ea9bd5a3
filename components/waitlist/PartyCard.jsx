import { isUnread, lastTextFailed, messagesOf } from "@porchlight/domain/messages.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { useIsBeingSeated } from "../../hooks/useSeatMode.js";
import Fact from "../ui/Fact.jsx";
import Stack from "../ui/Stack.jsx";
import PartyButtons from "./PartyButtons.jsx";
import PartyFacts from "./PartyFacts.jsx";
import PartyFrame from "./PartyFrame.jsx";
import PartyHeadline from "./PartyHeadline.jsx";

function PartyCard({ party, columns, onSeat }) {
	const isBeingSeated = useIsBeingSeated(party);
	const { unread, lastReply, textFailed } = useRestaurant((view) => {
		const thread = messagesOf(view, party.id);
		const replies = thread.filter(isUnread);
		return {
			unread: replies.length,
			lastReply: replies.at(-1),
			textFailed: lastTextFailed(thread),
		};
	});
	return (
		<View style={[styles.cell, { width: `${100 / columns}%` }]}>
			<PartyFrame party={party} highlighted={isBeingSeated}>
				<Stack gap="xs">
					<PartyHeadline party={party} />
					<PartyFacts party={party} textFailed={textFailed} />
					{lastReply && (
						<Fact icon="chatbubble" tone="amber" lines={1}>
							“{lastReply.body}”
						</Fact>
					)}
				</Stack>
				<PartyButtons party={party} unread={unread} textFailed={textFailed} onSeat={onSeat} />
			</PartyFrame>
		</View>
	);
}

export default memo(PartyCard);

const styles = StyleSheet.create({ cell: { padding: 4, contain: "content" } });
