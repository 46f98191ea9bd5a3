import { findById, moveItem } from "@porchlight/domain/lists.js";
import { rotationIds } from "@porchlight/domain/shifts.js";
import { useAct } from "../../hooks/useAct.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { closeSheet, openSheet } from "../../stores/useSheetStore.js";
import Button from "../ui/Button.jsx";
import { askToConfirm } from "../ui/ConfirmSheet.jsx";
import Field from "../ui/Field.jsx";
import Sheet from "../ui/Sheet.jsx";
import Stack from "../ui/Stack.jsx";
import Stepper from "../ui/Stepper.jsx";
import ServerSheet from "./ServerSheet.jsx";
import StartTimeField from "./StartTimeField.jsx";

export default function ShiftSheet({ server, shift: { id: shiftId } }) {
	const act = useAct();
	const rotation = useRestaurant(rotationIds);
	const shift = useRestaurant((view) => findById(view.shifts, shiftId));
	const index = rotation.indexOf(shiftId);
	if (index < 0) return <Sheet title="That shift has ended" />;

	const moveTo = (place) =>
		act("reorderRotation", { shiftIds: moveItem(rotation, index, place - 1) });
	const end = () =>
		askToConfirm({
			title: `End the shift of ${server.name}?`,
			body: "Their tables will have no server until you assign them again.",
			confirmLabel: "End shift",
			destructive: true,
			onConfirm: () => act("endShift", { shiftId }),
		});

	return (
		<Sheet title={server.name} footer={<Button main label="Done" onPress={closeSheet} />}>
			<StartTimeField
				value={shift.startAt}
				onChange={(startAt) => act("editShift", { shiftId, startAt })}
			/>
			<Field
				label="Place in the rotation"
				hint="This decides who is next up when guests and last seatings are equal."
			>
				<Stepper
					label="Place in the rotation"
					value={index + 1}
					min={1}
					max={rotation.length}
					onCommit={moveTo}
				/>
			</Field>
			<Stack row wrap>
				<Button
					grow
					label="Rename or retire"
					onPress={() => openSheet(<ServerSheet server={server} />)}
				/>
				<Button grow tone="red" label="End shift" onPress={end} />
			</Stack>
		</Sheet>
	);
}
