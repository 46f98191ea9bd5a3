import { dragBox } from "./drag.js";
import { boxAround, boxBetween, moved, vectorBetween } from "./geometry.js";
import { handleAt, tableAt } from "./hitTest.js";
import { resizeFrame } from "./resize.js";
import { rotateFrame } from "./rotate.js";
import { magnetsOf } from "./snapping.js";

/** What a finger takes hold of in the editor, or null when it only pans the view. */
export function grabAt({ tables, selectedIds, snapping, selectingSeveral }, from, scale) {
	"worklet";
	const holding = (kind, held, details) => {
		const neighbours = tables.filter((table) => !held.includes(table));
		const magnets = snapping ? magnetsOf(neighbours, scale) : null;
		return { kind, from, tables: held, magnets, ...details };
	};
	const selected = tables.filter((table) => selectedIds.includes(table.id));
	const handle = selected.length === 1 && !selectingSeveral && handleAt(selected[0], from, scale);
	if (handle === "rotate") return holding("rotate", selected);
	if (handle) return holding("resize", selected, { handle });

	const table = tableAt(tables, from, scale);
	if (!table) return selectingSeveral ? { kind: "lasso", from, tables: [] } : null;
	const held = selected.includes(table) ? selected : [table];
	return holding("move", held, { box: boxAround(held) });
}

/** What a grab comes to with the finger at `to`. The path there makes no difference. */
export function pullTo(grab, to) {
	"worklet";
	const travel = vectorBetween(grab.from, to);
	if (grab.kind === "move") {
		const { offset, guides } = dragBox(grab.box, travel, grab.magnets);
		return { offset, guides, frame: moved(grab.tables[0], offset) };
	}
	if (grab.kind === "resize") return resizeFrame(grab.tables[0], grab.handle, travel, grab.magnets);
	if (grab.kind === "rotate") return { frame: rotateFrame(grab.tables[0], grab.from, to) };
	return { lasso: boxBetween(grab.from, to) };
}
