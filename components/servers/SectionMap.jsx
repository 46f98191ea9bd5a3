import { findById, toggled } from "@porchlight/domain/lists.js";
import { shiftOwning } from "@porchlight/domain/shifts.js";
import { useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useAct } from "../../hooks/useAct.js";
import { useIsManager, useRestaurant, useSync } from "../../hooks/useRestaurant.js";
import { useSections } from "../../hooks/useSections.js";
import { themedStyles } from "../../hooks/useTheme.js";
import FloorMap from "../floor/FloorMap.jsx";
import NoTables from "../floor/NoTables.jsx";
import RoomTabs from "../floor/RoomTabs.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import SectionTables from "./SectionTables.jsx";

/** The map by section. While a `shift` is being assigned, a tap gives it a table or takes one back. */
export default function SectionMap({ shift, onAssign, style }) {
	const styles = useStyles();
	const sync = useSync();
	const act = useAct();
	const isManager = useIsManager();
	const [roomId, setRoomId] = useState(null);
	const sections = useSections();
	const server = useRestaurant((view) => findById(view.servers, shift?.serverId));

	const tapTable = useLatestCallback((table) => {
		if (shift) act("editShift", { shiftId: shift.id, tableIds: toggled(shift.tableIds, table.id) });
		else if (isManager) onAssign(shiftOwning(sync.view(), table.id)?.id);
	});

	function describeRoom(tables) {
		const unassigned = tables.filter((table) => !sections.has(table.id)).length;
		return unassigned ? `${unassigned} unassigned` : "All assigned";
	}

	return (
		<Stack gap="none" style={style}>
			<RoomTabs roomId={roomId} onChange={setRoomId} describe={describeRoom} empty={<NoTables />}>
				{(room) => (
					<FloorMap room={room} onTapTable={tapTable}>
						<SectionTables room={room} shift={shift} onActivate={tapTable} />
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
