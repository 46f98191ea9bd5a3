import { moveItem } from "@porchlight/domain/lists.js";
import { rotationIds } from "@porchlight/domain/shifts.js";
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
	// Ids only, so that a seating draws one card again and not the whole list.
	const shiftIds = useRestaurant(rotationIds);
	return (
		<ReorderableList
			data={shiftIds}
			keyExtractor={(id) => id}
			onReorder={({ from, to }) =>
				act("reorderRotation", { shiftIds: moveItem(shiftIds, from, to) })
			}
			renderItem={({ item }) => (
				<ShiftCard shiftId={item} assigning={item === assigningId} onAssign={onAssign} />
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
