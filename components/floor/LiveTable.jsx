import { isOccupied, TABLE_STATE_NAMES } from "@porchlight/domain/tables.js";
import { countOf, initialsOf } from "@porchlight/domain/text.js";
import { elapsedMinutes, formatMinutes } from "@porchlight/domain/time.js";
import { memo } from "react";
import { TABLE_LOOKS } from "../../constants/statuses.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { useTheme } from "../../hooks/useTheme.js";
import TableShape from "./TableShape.jsx";

/**
 * A table in its state's colour. A `server` tints it for that section, and `suggested` stars it.
 * `forwardBecause` tells a screen reader why it stands out.
 */
function LiveTable({ table, partyName, server, suggested, forwardBecause, ...shape }) {
	const theme = useTheme();
	const timer = useRestaurant(
		(_view, now) => isOccupied(table) && formatMinutes(elapsedMinutes(table.seatedAt, now)),
	);
	const { tone, icon } = TABLE_LOOKS[table.state];
	const seats = countOf(table.seats, "seat");
	const state = TABLE_STATE_NAMES[table.state];
	const isOpen = table.state === "open";
	const description = [
		table.label,
		state.toLowerCase(),
		timer,
		seats,
		partyName,
		server?.name,
		shape.emphasis === "forward" && forwardBecause,
		suggested && "next up",
	];
	return (
		<TableShape
			table={table}
			name={description.filter(Boolean).join(", ")}
			tone={theme.tone[tone]}
			fill={server && theme.serverTone(server)}
			taken={table.guestCount}
			icon={isOpen ? undefined : icon}
			caption={timer || (isOpen ? seats : state)}
			note={partyName}
			tag={server && `${suggested ? "★ " : ""}${initialsOf(server.name)}`}
			{...shape}
		/>
	);
}

export default memo(LiveTable);
