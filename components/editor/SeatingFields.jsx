import { LIMITS } from "@porchlight/domain/limits.js";
import { memo } from "react";
import Field from "../ui/Field.jsx";
import Pills, { numberOptions } from "../ui/Pills.jsx";
import Stepper from "../ui/Stepper.jsx";

const QUICK_SEATS = numberOptions([1, 2, 4, 6, 8, 10]);
const SHAPES = [
	{ value: "rect", label: "Rectangle", icon: "square-outline" },
	{ value: "round", label: "Round", icon: "ellipse-outline" },
];

function SeatingFields({ ids, actions, ...table }) {
	const setSeats = (seats) => actions.changeEach(() => ({ seats }), ids);
	return (
		<>
			<Field label="Seats">
				<Stepper
					subject={ids}
					label="Seats"
					value={table.seats}
					min={1}
					max={LIMITS.tableSeats}
					onCommit={setSeats}
				/>
				<Pills
					fill
					label="Quick seat counts"
					options={QUICK_SEATS}
					value={table.seats}
					onChange={setSeats}
				/>
			</Field>
			<Pills
				fill
				label="Shape"
				options={SHAPES}
				value={table.shape}
				onChange={(shape) => actions.changeEach(() => ({ shape }), ids)}
			/>
		</>
	);
}

export default memo(SeatingFields);
