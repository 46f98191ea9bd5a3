import { findById } from "@porchlight/domain/lists.js";
import { isRunning, runningShiftOf, todaysShifts } from "@porchlight/domain/shifts.js";
import { countOf } from "@porchlight/domain/text.js";
import { StyleSheet } from "react-native";
import { useClock } from "../../hooks/useClock.js";
import { useIsManager, useRestaurant } from "../../hooks/useRestaurant.js";
import { openSheet } from "../../stores/useSheetStore.js";
import Button from "../ui/Button.jsx";
import IconButton from "../ui/IconButton.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import ServerSheet from "./ServerSheet.jsx";
import ShiftHeadline from "./ShiftHeadline.jsx";
import StartShiftSheet from "./StartShiftSheet.jsx";

export default function OffShift({ onStarted }) {
	const clock = useClock();
	const isManager = useIsManager();
	const servers = useRestaurant((view) => view.servers);
	const free = useRestaurant((view) =>
		view.servers.filter(({ id, active }) => active && !runningShiftOf(view, id)),
	);
	// A shift that was ended before it was due to start never happened.
	const ended = useRestaurant((view, now) =>
		todaysShifts(view, now).filter((shift) => !isRunning(shift) && shift.endAt > shift.startAt),
	);
	const hoursOf = (shift) => [shift.startAt, shift.endAt].map(clock).join(" to ");

	return (
		<Stack gap="md" style={styles.section}>
			{free.length > 0 && (
				<Text variant="label" tone="muted">
					Not on shift
				</Text>
			)}
			{free.map((server) => (
				<ShiftHeadline key={server.id} server={server}>
					{isManager && (
						<>
							<Button
								tone="amber"
								label="Start shift"
								aria-label={`Start a shift for ${server.name}`}
								onPress={() => openSheet(<StartShiftSheet server={server} onStarted={onStarted} />)}
							/>
							<IconButton
								icon="create-outline"
								label={`Rename or retire ${server.name}`}
								onPress={() => openSheet(<ServerSheet server={server} />)}
							/>
						</>
					)}
				</ShiftHeadline>
			))}
			{ended.length > 0 && (
				<Text variant="label" tone="muted">
					Ended today
				</Text>
			)}
			{ended.map((shift) => (
				<ShiftHeadline
					key={shift.id}
					server={findById(servers, shift.serverId)}
					detail={`${hoursOf(shift)} · ${countOf(shift.guestsSeated, "guest")}`}
				/>
			))}
		</Stack>
	);
}

const styles = StyleSheet.create({ section: { paddingTop: 8 } });
