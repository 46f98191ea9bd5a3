import { isFree } from "@porchlight/domain/tables.js";
import { countOf } from "@porchlight/domain/text.js";
import { memo } from "react";
import { TABLE_LOOKS } from "../../constants/statuses.js";
import { useTheme } from "../../hooks/useTheme.js";
import Tables from "../floor/Tables.jsx";

const OVERLAPPING = { tone: "red", icon: "warning" };

function EditorTables({ tables, selectedIds, overlapping, ...drawing }) {
	const { tone } = useTheme();

	function lookOf(table) {
		const [pressed, overlaps] = [selectedIds.includes(table.id), overlapping?.has(table.id)];
		const look = overlaps ? OVERLAPPING : TABLE_LOOKS[table.state];
		const caption = countOf(table.seats, "seat");
		return {
			pressed,
			caption,
			tone: tone[pressed && !overlaps ? "amber" : look.tone],
			icon: overlaps || !isFree(table) ? look.icon : undefined,
			name: [table.label, caption, overlaps && "overlapping"].filter(Boolean).join(", "),
		};
	}

	return <Tables tables={tables} lookOf={lookOf} {...drawing} />;
}

export default memo(EditorTables);
