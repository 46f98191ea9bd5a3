import { findById } from "@porchlight/domain/lists.js";
import { canBecome, isFree, isOccupied, TABLE_STATE_NAMES } from "@porchlight/domain/tables.js";
import { countOf } from "@porchlight/domain/text.js";
import { StyleSheet } from "react-native";
import { TABLE_LOOKS } from "../../constants/statuses.js";
import { useAct } from "../../hooks/useAct.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { useSections } from "../../hooks/useSections.js";
import { closeSheet } from "../../stores/useSheetStore.js";
import Button from "../ui/Button.jsx";
import Sheet from "../ui/Sheet.jsx";
import Stack from "../ui/Stack.jsx";
import SeatedGuests from "./SeatedGuests.jsx";
import WalkInPicker from "./WalkInPicker.jsx";

// Always the same four places, so that a host's thumb learns them.
function changesFor(table) {
	const toggle = (state, label, undoLabel) =>
		table.state === state
			? { label: undoLabel, state: "open", allowed: true }
			: { label, state, allowed: canBecome(table, state) };
	return [
		{ label: "Check down", state: "checkdown", allowed: canBecome(table, "checkdown") },
		{ label: "Clear", state: "open", allowed: isOccupied(table) },
		toggle("blocked", "Block", "Unblock"),
		toggle("closed", "Close table", "Reopen"),
	];
}

export default function TableSheet({ tableId }) {
	const act = useAct();
	const table = useRestaurant((view) => findById(view.tables, tableId));
	const server = useSections().get(tableId);
	if (!table) return <Sheet title="That table has been deleted" />;

	const facts = [TABLE_STATE_NAMES[table.state], countOf(table.seats, "seat"), server?.name];
	return (
		<Sheet title={table.label} subtitle={facts.filter(Boolean).join(" · ")}>
			{isFree(table) && <WalkInPicker table={table} />}
			{isOccupied(table) && <SeatedGuests table={table} />}
			<Stack row wrap>
				{changesFor(table).map(({ label, state, allowed }) => (
					<Button
						key={label}
						grow
						label={label}
						icon={TABLE_LOOKS[state].icon}
						tone={allowed ? TABLE_LOOKS[state].tone : undefined}
						disabled={!allowed}
						onPress={() => act("setTableState", { tableId, state }) && closeSheet()}
						style={styles.change}
					/>
				))}
			</Stack>
		</Sheet>
	);
}

const styles = StyleSheet.create({ change: { flexBasis: "40%", minHeight: 52 } });
