import { isRunning, rotationAfterMove } from "@porchlight/domain/shifts.js";
import ReorderableList from "react-native-reorderable-list";
import { useAct } from "../../hooks/useAct.js";
import { useIsManager, useRestaurant } from "../../hooks/useRestaurant.js";
import { themedStyles } from "../../hooks/useTheme.js";
import EmptyState from "../ui/EmptyState.jsx";
import OffShift from "./OffShift.jsx";
import ShiftCard from "./ShiftCard.jsx";

export default function ShiftList({ assigningId, onAssign }) {
	const styles = useStyles();
	const act = useAct();
	const isManager = useIsManager();
	const shifts = useRestaurant((view) => view.shifts.filter(isRunning));
	return (
		<ReorderableList
			data={shifts}
			keyExtractor={(shift) => shift.id}
			onReorder={({ from, to }) => act("reorderRotation", rotationAfterMove(shifts, from, to))}
			renderItem={({ item }) => (
				<ShiftCard shift={item} assigning={item.id === assigningId} onAssign={onAssign} />
			)}
			ListEmptyComponent={
				<EmptyState
					icon="restaurant-outline"
					title="No one is on shift"
					body={
						isManager
							? "Add your servers and start their shifts. Porchlight then keeps the rotation fair."
							: "A manager starts the servers' shifts."
					}
				/>
			}
			ListFooterComponent={<OffShift onStarted={onAssign} />}
			tabIndex={0}
			contentContainerStyle={styles.list}
		/>
	);
}

const useStyles = themedStyles(({ space }) => ({ list: { flexGrow: 1, padding: space.md } }));
