import { findById, toggled } from "@porchlight/domain/lists.js";
import { sectionOf, shiftOwning } from "@porchlight/domain/shifts.js";
import { useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useAct } from "../../hooks/useAct.js";
import { useIsManager, useRestaurant } from "../../hooks/useRestaurant.js";
import { useSections } from "../../hooks/useSections.js";
import { themedStyles } from "../../hooks/useTheme.js";
import Emphasis from "../floor/Emphasis.jsx";
import FloorMap from "../floor/FloorMap.jsx";
import LiveTables from "../floor/LiveTables.jsx";
import NoTables from "../floor/NoTables.jsx";
import RoomTabs from "../floor/RoomTabs.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

/** The map by section. While a `shift` is being assigned, a tap gives it a table or takes one back. */
export default function SectionMap({ shift, onAssign, style }) {
	const styles = useStyles();
	const act = useAct();
	const isManager = useIsManager();
	const [roomId, setRoomId] = useState(null);
	const sections = useSections();
	const [shifts, server] = useRestaurant((view) => [
		view.shifts,
		findById(view.servers, shift?.serverId),
	]);

	const tapTable = useLatestCallback((table) => {
		if (shift) act("editShift", { shiftId: shift.id, tableIds: toggled(shift.tableIds, table.id) });
		else if (isManager) onAssign(shiftOwning({ shifts }, table.id)?.id);
	});

	function describeRoom(tables) {
		const unassigned = tables.filter((table) => !sections.has(table.id)).length;
		return unassigned ? `${unassigned} unassigned` : "All assigned";
	}

	const draw = (tables) => (
		<>
			<LiveTables tables={tables} showSections onActivate={tapTable} />
			{shift && <Emphasis forward={sectionOf({ tables }, shift)} />}
		</>
	);

	return (
		<Stack gap="none" style={style}>
			<RoomTabs roomId={roomId} onChange={setRoomId} describe={describeRoom} empty={<NoTables />}>
				{(room) => (
					<FloorMap room={room} onTapTable={tapTable}>
						{draw}
					</FloorMap>
				)}
			</RoomTabs>
			<Text
				variant="label"
				tone={shift ? "amber" : "muted"}
				centered
				role="status"
				numberOfLines={1}
				style={[styles.hint, shift && styles.assigning]}
			>
				{shift
					? `Tap tables to give them to ${server.name}`
					: "Next up: fewest guests, with an open table"}
			</Text>
		</Stack>
	);
}

const useStyles = themedStyles(({ color, tinted, space }) => ({
	hint: { flexShrink: 0, padding: space.sm, borderTopWidth: 1, borderColor: color.hairline },
	assigning: tinted.amber,
}));
