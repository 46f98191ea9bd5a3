import { isFree, isOccupied, TABLE_STATE_NAMES } from "@porchlight/domain/tables.js";
import { countOf, initialsOf } from "@porchlight/domain/text.js";
import { elapsedMinutes, formatMinutes } from "@porchlight/domain/time.js";
import { memo, useDeferredValue } from "react";
import { TABLE_LOOKS } from "../../constants/statuses.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { useSections } from "../../hooks/useSections.js";
import { useTheme } from "../../hooks/useTheme.js";
import Tables from "./Tables.jsx";

/** Tables in their states' colours. `showSections` tints them by server, and the `suggested` one is starred. */
function LiveTables({ tables, showSections, suggested, onActivate }) {
	const theme = useTheme();
	const sections = useSections();
	const parties = useRestaurant((view) => view.parties.filter((party) => party.tableId));
	const minutes = useRestaurant((_view, now) =>
		tables.map((table) => isOccupied(table) && elapsedMinutes(table.seatedAt, now)),
	);
	// The tints come first, because every table's words take several frames to draw again.
	const namesServers = useDeferredValue(showSections);
	const partyNames = new Map(parties.map(({ id, name }) => [id, name]));

	function lookOf(table, index) {
		const { tone, icon } = TABLE_LOOKS[table.state];
		const serverIf = (shown) => (shown || table === suggested ? sections.get(table.id) : undefined);
		const [tintedFor, server] = [serverIf(showSections), serverIf(namesServers)];
		const timer = isOccupied(table) && formatMinutes(minutes[index]);
		const [state, seats] = [TABLE_STATE_NAMES[table.state], countOf(table.seats, "seat")];
		const note = partyNames.get(table.currentPartyId);
		return {
			tone: theme.tone[tone],
			fill: tintedFor && theme.serverTone(tintedFor),
			taken: table.guestCount,
			icon: isFree(table) ? undefined : icon,
			caption: timer || (isFree(table) ? seats : state),
			note,
			tag: server && `${table === suggested ? "★ " : ""}${initialsOf(server.name)}`,
			tagTone: server && theme.serverTone(server),
			name: [table.label, state.toLowerCase(), timer, seats, note, server?.name]
				.filter(Boolean)
				.join(", "),
		};
	}

	return <Tables tables={tables} lookOf={lookOf} onActivate={onActivate} />;
}

export default memo(LiveTables);
