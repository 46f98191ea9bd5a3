import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";

/** A label over a control, with its error, warning or hint beneath. */
export default function Field({ label, error, warning, hint, children }) {
	const problem = error ?? warning;
	useAnnouncement(problem);
	return (
		<Stack gap="xs">
			<Text variant="label" tone="muted">
				{label}
			</Text>
			{children}
			{problem && (
				<Text variant="label" tone={error ? "red" : "amber"} role="alert">
					{problem}
				</Text>
			)}
			{hint && !problem && (
				<Text variant="caption" tone="muted">
					{hint}
				</Text>
			)}
		</Stack>
	);
}
