import { closeSheet, openSheet } from "../../stores/useSheetStore.js";
import Button from "./Button.jsx";
import Sheet from "./Sheet.jsx";
import Text from "./Text.jsx";

export const askToConfirm = (question) => openSheet(<ConfirmSheet {...question} />);

export default function ConfirmSheet({ title, body, confirmLabel, destructive, onConfirm }) {
	function confirm() {
		closeSheet();
		onConfirm();
	}

	return (
		<Sheet
			title={title}
			footer={
				<>
					<Button quiet label="Cancel" onPress={closeSheet} />
					<Button
						main={!destructive}
						tone={destructive ? "red" : undefined}
						label={confirmLabel}
						onPress={confirm}
					/>
				</>
			}
		>
			<Text variant="input">{body}</Text>
		</Sheet>
	);
}
