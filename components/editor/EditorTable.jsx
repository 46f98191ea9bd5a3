import { isFree } from "@porchlight/domain/tables.js";
import { countOf } from "@porchlight/domain/text.js";
import { memo } from "react";
import { TABLE_LOOKS } from "../../constants/statuses.js";
import { useTheme } from "../../hooks/useTheme.js";
import TableShape from "../floor/TableShape.jsx";

const OVERLAPPING = { tone: "red", icon: "warning" };

function EditorTable({ table, selected, overlapping, ...shape }) {
	const { tone } = useTheme();
	const look = overlapping ? OVERLAPPING : TABLE_LOOKS[table.state];
	const seats = countOf(table.seats, "seat");
	return (
		<TableShape
			table={table}
			name={[table.label, seats, overlapping && "overlapping"].filter(Boolean).join(", ")}
			pressed={selected}
			tone={tone[selected && !overlapping ? "amber" : look.tone]}
			fill={selected ? tone.amber : undefined}
			icon={overlapping || !isFree(table) ? look.icon : undefined}
			caption={seats}
			{...shape}
			emphasis={shape.emphasis ?? (selected ? "forward" : undefined)}
		/>
	);
}

export default memo(EditorTable);
