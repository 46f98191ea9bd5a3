import Furniture from "./Furniture.jsx";
import TableWords from "./TableWords.jsx";

/**
 * The one drawing of tables, in floor units. `lookOf(table, index)` gives the `tone` of its border and
 * caption, the tone that it is filled with if that differs, how many chairs are `taken`, and its words.
 */
export default function Tables({
	tables,
	lookOf,
	onActivate,
	wrapFurniture = (furniture) => furniture,
}) {
	const looks = tables.map((table, index) => ({ table, ...lookOf(table, index) }));
	const pieces = looks.map(({ table, taken, tone, fill = tone }) => ({
		table,
		taken,
		border: tone.ink,
		fill: fill.tint,
		chairs: fill.edge,
		takenChairs: fill.ink,
	}));
	return (
		<>
			{wrapFurniture(<Furniture pieces={pieces} />)}
			{looks.map(({ fill, taken, ...words }) => (
				<TableWords key={words.table.id} onActivate={onActivate} {...words} />
			))}
		</>
	);
}
