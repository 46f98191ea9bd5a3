import { useState } from "react";
import { TextInput } from "react-native";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import { forgetLastTap } from "./strayTaps.js";

export default function Input({
	as: Component = TextInput,
	invalid,
	style,
	onBlur,
	onFocus,
	...props
}) {
	const styles = useStyles();
	const { color, brand, scheme } = useTheme();
	const [focused, setFocused] = useState(false);
	return (
		<Component
			aria-invalid={invalid}
			onChange={forgetLastTap}
			placeholderTextColor={color.muted}
			selectionColor={brand.amber}
			keyboardAppearance={scheme}
			onFocus={() => {
				setFocused(true);
				onFocus?.();
			}}
			onBlur={() => {
				setFocused(false);
				onBlur?.();
			}}
			style={[
				styles.input,
				props.multiline && styles.multiline,
				style,
				focused && styles.focused,
				invalid && styles.invalid,
			]}
			{...props}
		/>
	);
}

const useStyles = themedStyles(({ color, ink, type, space, radius }) => ({
	input: {
		minWidth: 0,
		minHeight: 48,
		paddingHorizontal: space.md,
		borderWidth: 1,
		borderColor: color.outline,
		borderRadius: radius.md,
		backgroundColor: color.raised,
		color: color.text,
		fontFamily: type.input.fontFamily,
		fontSize: type.input.fontSize,
	},
	multiline: {
		minHeight: type.input.lineHeight * 5,
		paddingVertical: space.md,
		textAlignVertical: "top",
	},
	focused: {
		borderColor: ink.amber,
		outlineColor: ink.amber,
		outlineStyle: "solid",
		outlineWidth: 1,
	},
	invalid: { borderColor: ink.red, outlineColor: ink.red },
}));
