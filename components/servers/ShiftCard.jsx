import { findById } from "@porchlight/domain/lists.js";
import { isActive, nextUp, sectionOf } from "@porchlight/domain/shifts.js";
import { countOf } from "@porchlight/domain/text.js";
import { useReorderableDrag } from "react-native-reorderable-list";
import { useClock } from "../../hooks/useClock.js";
import { useIsManager, useRestaurant } from "../../hooks/useRestaurant.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { openSheet } from "../../stores/useSheetStore.js";
import Button from "../ui/Button.jsx";
import Fact from "../ui/Fact.jsx";
import IconButton from "../ui/IconButton.jsx";
import Stack from "../ui/Stack.jsx";
import ShiftHeadline from "./ShiftHeadline.jsx";
import ShiftSheet from "./ShiftSheet.jsx";

export default function ShiftCard({ shiftId, assigning, onAssign }) {
	const styles = useStyles();
	const clock = useClock();
	const isManager = useIsManager();
	const startDragging = useReorderableDrag();
	const shift = useRestaurant((view) => findById(view.shifts, shiftId));
	const { server, tables, hasStarted, isNextUp } = useRestaurant((view, now) => ({
		server: findById(view.servers, shift.serverId),
		tables: sectionOf(view, shift)
			.map((table) => table.label)
			.join(", "),
		hasStarted: isActive(shift, now),
		isNextUp: nextUp(view, now)?.id === shift.id,
	}));
	const started = `${hasStarted ? "Since" : "Starts at"} ${clock(shift.startAt)}`;

	return (
		<Stack
			role="group"
			aria-label={server.name}
			style={[styles.card, assigning && styles.assigning]}
		>
			<ShiftHeadline server={server} detail={started} isNextUp={isNextUp}>
				{isManager && (
					<IconButton
						quiet
						icon="reorder-three"
						label={`Drag to reorder ${server.name}`}
						onPressIn={startDragging}
						style={styles.handle}
					/>
				)}
			</ShiftHeadline>
			<Stack row>
				<Stack grow gap="none">
					<Fact icon="people" tone="plain">
						{countOf(shift.guestsSeated, "guest")}
					</Fact>
					<Fact icon="time-outline">
						{shift.lastSeatedAt ? `Last seated ${clock(shift.lastSeatedAt)}` : "No one seated yet"}
					</Fact>
					<Fact icon="grid-outline">{tables || "No tables"}</Fact>
				</Stack>
				{isManager && (
					<>
						<Button
							label={assigning ? "Done" : "Tables"}
							aria-label={`Assign tables to ${server.name}`}
							aria-pressed={assigning}
							tone={assigning ? "amber" : undefined}
							onPress={() => onAssign(assigning ? null : shift.id)}
						/>
						<IconButton
							icon="ellipsis-horizontal"
							label={`Edit the shift of ${server.name}`}
							onPress={() => openSheet(<ShiftSheet server={server} shift={shift} />)}
						/>
					</>
				)}
			</Stack>
		</Stack>
	);
}

const useStyles = themedStyles(({ panel, ink, space, radius }) => ({
	card: { ...panel, marginBottom: space.sm, padding: space.md, borderRadius: radius.lg },
	assigning: { borderColor: ink.amber },
	// Otherwise a browser takes the drag for a scroll.
	handle: { touchAction: "none" },
}));
