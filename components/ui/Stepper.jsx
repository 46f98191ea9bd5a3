import { clamp } from "@porchlight/domain/floor/geometry.js";
import { useState } from "react";
import { themedStyles } from "../../hooks/useTheme.js";
import IconButton from "./IconButton.jsx";
import Input from "./Input.jsx";
import Stack from "./Stack.jsx";

/**
 * A large number that can be stepped or typed. `onChange` hears each keystroke, for a form to
 * check. With `onCommit` instead, it hears a typed number once it is whole, and within range.
 */
export default function Stepper({ label, value, min, max, step = 1, invalid, onChange, onCommit }) {
	const styles = useStyles();
	const [typed, setTyped] = useState(null);
	const toNumber = (text) => (text.trim() ? Number(text.normalize("NFKC")) : NaN);

	function settleOn(number) {
		setTyped(null);
		(onChange ?? onCommit)(clamp(Math.round(number), min, max));
	}

	function type(text) {
		setTyped(text);
		onChange?.(toNumber(text));
	}

	function finishTyping() {
		if (onCommit && Number.isFinite(toNumber(typed ?? ""))) settleOn(toNumber(typed));
		setTyped(null);
	}

	return (
		<Stack row gap="xs" style={styles.stepper}>
			<IconButton
				icon="remove"
				label={`${label}: less`}
				disabled={value <= min}
				onPress={() => settleOn((value || 0) - step)}
				style={styles.step}
			/>
			<Input
				aria-label={label}
				inputMode="numeric"
				selectTextOnFocus
				invalid={invalid}
				value={typed ?? (Number.isNaN(value) ? "" : String(value))}
				onChangeText={type}
				onBlur={finishTyping}
				style={styles.number}
			/>
			<IconButton
				icon="add"
				label={`${label}: more`}
				disabled={value >= max}
				onPress={() => settleOn((value || 0) + step)}
				style={styles.step}
			/>
		</Stack>
	);
}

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
