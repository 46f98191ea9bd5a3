import { isSeated } from "@porchlight/domain/parties.js";
import { useBackButton } from "../../hooks/useBackButton.js";
import { useTheme } from "../../hooks/useTheme.js";
import { leaveSeatMode } from "../../stores/useSeatModeStore.js";
import Button from "../ui/Button.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

export default function SeatPrompt({ party, server, table, style }) {
	const { tinted } = useTheme();

	useBackButton(true, leaveSeatMode);

	return (
		<Stack row role="status" style={[style, tinted.amber]}>
			<Stack grow gap="none">
				<Text variant="heading" numberOfLines={1}>
					{isSeated(party) ? "Move" : "Seat"} {party.name}, party of {party.size}
				</Text>
				<Text variant="label" tone="amber" numberOfLines={1}>
					{server && `Next up: ${server.name} ${table ? `★ ${table.label}` : "(no table fits)"} · `}
					Tap a table
				</Text>
			</Stack>
			<Button label="Cancel" aria-label="Cancel seating" onPress={leaveSeatMode} />
		</Stack>
	);
}
