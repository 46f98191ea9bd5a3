import { isOpen } from "@porchlight/domain/parties.js";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { usePartyActions } from "../../hooks/usePartyActions.js";
import { wakesPane } from "../../stores/usePaneStore.js";
import { openSheet } from "../../stores/useSheetStore.js";
import Badge from "../ui/Badge.jsx";
import Button from "../ui/Button.jsx";
import IconButton from "../ui/IconButton.jsx";
import Stack from "../ui/Stack.jsx";
import ConversationSheet from "./ConversationSheet.jsx";
import PartySheet from "./PartySheet.jsx";
import RemoveSheet from "./RemoveSheet.jsx";

/** The likely next step is tinted, but no button moves, so that a second tap cannot land on another. */
function PartyButtons({ party, unread, textFailed, onSeat }) {
	const { notify, restore, markRead } = usePartyActions(party);
	const { name } = party;
	const isWaiting = party.status === "waiting";

	const messageButton = (
		<IconButton
			icon="chatbubble-outline"
			label={unread ? `Message ${name}, ${unread} unread` : `Message ${name}`}
			tone={textFailed && isOpen(party) ? "red" : undefined}
			onPress={() => openSheet(<ConversationSheet partyId={party.id} />)}
		>
			<Badge count={unread} />
		</IconButton>
	);

	if (!isOpen(party)) {
		return (
			<Stack row style={styles.buttons}>
				{unread > 0 && (
					<Button
						tone="amber"
						label="Got it"
						aria-label={`Got it, ${name}`}
						onPress={markRead}
						style={styles.wide}
					/>
				)}
				<Button
					icon="arrow-undo"
					label="Restore"
					aria-label={`Restore ${name}`}
					onPress={restore}
					style={styles.wide}
				/>
				{messageButton}
			</Stack>
		);
	}

	return (
		<Stack row style={styles.buttons}>
			<Button
				label="Notify"
				aria-label={`Notify ${name}`}
				tone={isWaiting ? "amber" : undefined}
				onPress={notify}
				style={styles.wide}
			/>
			<Button
				label="Seat"
				aria-label={`Seat ${name}`}
				tone={isWaiting ? undefined : "green"}
				onPress={() => onSeat(party)}
				onPressIn={wakesPane("Seating")}
				style={styles.wide}
			/>
			{messageButton}
			<IconButton
				icon="create-outline"
				label={`Edit ${name}`}
				onPress={() => openSheet(<PartySheet party={party} />)}
			/>
			<IconButton
				icon="close"
				label={`Remove ${name}`}
				onPress={() => openSheet(<RemoveSheet party={party} />)}
			/>
		</Stack>
	);
}

export default memo(PartyButtons);

const styles = StyleSheet.create({
	buttons: { columnGap: 6 },
	wide: { flex: 1, paddingHorizontal: 2 },
});
