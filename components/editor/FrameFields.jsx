import { wrapAngle } from "@porchlight/domain/floor/geometry.js";
import { GRID, ROTATION_STEP, TABLE_SIZE } from "@porchlight/domain/floor/measures.js";
import { resizeInPlace } from "@porchlight/domain/floor/resize.js";
import { memo } from "react";
import Stepper from "../ui/Stepper.jsx";
import InspectorRow from "./InspectorRow.jsx";

function FrameFields({ ids, actions, ...table }) {
	const resize = (size) => actions.changeEach((each) => resizeInPlace(each, size), ids);
	const turnTo = (angle) => actions.changeEach(() => ({ rotation: wrapAngle(angle) }), ids);
	return (
		<>
			<InspectorRow label="Width">
				<Stepper
					subject={ids}
					label="Width"
					value={table.w}
					{...TABLE_SIZE}
					step={GRID}
					onCommit={(w) => resize({ w })}
				/>
			</InspectorRow>
			<InspectorRow label="Depth">
				<Stepper
					subject={ids}
					label="Depth"
					value={table.h}
					{...TABLE_SIZE}
					step={GRID}
					onCommit={(h) => resize({ h })}
				/>
			</InspectorRow>
			<InspectorRow label="Angle">
				<Stepper
					subject={ids}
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

export default memo(FrameFields);
