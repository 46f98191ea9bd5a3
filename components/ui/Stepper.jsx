import { clamp } from "@porchlight/domain/floor/geometry.js";
import { memo } from "react";
import { useDraft } from "../../hooks/useDraft.js";
import { themedStyles } from "../../hooks/useTheme.js";
import IconButton from "./IconButton.jsx";
import Input from "./Input.jsx";
import Stack from "./Stack.jsx";

const toNumber = (text) => (text.trim() ? Number(text.normalize("NFKC")) : NaN);

/**
 * A large number that can be stepped or typed. `onChange` hears each keystroke, for a form to
 * check. With `onCommit` instead, it hears a typed number once it is finished, and within range.
 */
function Stepper({ label, value, min, max, step = 1, subject, invalid, onChange, onCommit }) {
	const styles = useStyles();
	const settleOn = (number) => (onChange ?? onCommit)(clamp(Math.round(number), min, max));
	const draft = useDraft(
		subject,
		(text) => onCommit && Number.isFinite(toNumber(text)) && settleOn(toNumber(text)),
	);
	// In a form, a value that was set from outside replaces what was typed.
	const isTyping = draft.text !== null && (!onChange || Object.is(toNumber(draft.text), value));

	function type(text) {
		draft.type(text);
		onChange?.(toNumber(text));
	}

	function stepBy(amount) {
		draft.drop();
		settleOn(((isTyping ? toNumber(draft.text) : value) || 0) + amount);
	}

	return (
		<Stack row gap="xs" style={styles.stepper}>
			<IconButton
				icon="remove"
				label={`${label}: less`}
				disabled={value <= min}
				onPress={() => stepBy(-step)}
				style={styles.step}
			/>
			<Input
				aria-label={label}
				inputMode="numeric"
				selectTextOnFocus
				invalid={invalid}
				value={isTyping ? draft.text : String(Number.isNaN(value) ? "" : value)}
				onChangeText={type}
				onBlur={draft.finish}
				style={styles.number}
			/>
			<IconButton
				icon="add"
				label={`${label}: more`}
				disabled={value >= max}
				onPress={() => stepBy(step)}
				style={styles.step}
			/>
		</Stack>
	);
}

export default memo(Stepper);

const useStyles = themedStyles(({ color, ink, type, radius, target }) => ({
	stepper: { padding: 2, borderRadius: radius.md + 2, backgroundColor: color.raised },
	step: { backgroundColor: color.card },
	number: {
		flex: 1,
		width: 0,
		minHeight: target,
		paddingHorizontal: 0,
		paddingVertical: 0,
		borderColor: "transparent",
		color: ink.amber,
		fontFamily: type.figure.fontFamily,
		fontSize: type.figure.fontSize,
		textAlign: "center",
	},
}));
