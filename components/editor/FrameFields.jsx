import { wrapAngle } from "@porchlight/domain/floor/geometry.js";
import { GRID, ROTATION_STEP, TABLE_SIZE } from "@porchlight/domain/floor/measures.js";
import { resizeInPlace } from "@porchlight/domain/floor/resize.js";
import Stepper from "../ui/Stepper.jsx";
import InspectorRow from "./InspectorRow.jsx";

export default function FrameFields({ table, actions }) {
	const resize = (size) => actions.changeEach((each) => resizeInPlace(each, size));
	const turnTo = (angle) => actions.changeEach(() => ({ rotation: wrapAngle(angle) }));
	return (
		<>
			<InspectorRow label="Width">
				<Stepper
					label="Width"
					value={table.w}
					{...TABLE_SIZE}
					step={GRID}
					onCommit={(w) => resize({ w })}
				/>
			</InspectorRow>
			<InspectorRow label="Depth">
				<Stepper
					label="Depth"
					value={table.h}
					{...TABLE_SIZE}
					step={GRID}
					onCommit={(h) => resize({ h })}
				/>
			</InspectorRow>
			<InspectorRow label="Angle">
				<Stepper
					label="Angle"
					value={table.rotation}
					min={-360}
					max={720}
					step={ROTATION_STEP}
					onCommit={turnTo}
				/>
			</InspectorRow>
		</>
	);
}
