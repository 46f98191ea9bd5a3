import Button from "../ui/Button.jsx";
import EmptyState from "../ui/EmptyState.jsx";
import Screen from "../ui/Screen.jsx";

export default function StorageProblem({ onRetry }) {
	return (
		<Screen>
			<EmptyState
				icon="warning-outline"
				title="Couldn't read what's saved on this device"
				body="Nothing has been erased. Try again, or restart the device."
			>
				<Button main label="Try again" onPress={onRetry} />
			</EmptyState>
		</Screen>
	);
}
