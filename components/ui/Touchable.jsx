import { useId } from "react";
import { Pressable, StyleSheet } from "react-native";
import { isStrayTap } from "./strayTaps.js";

/** The base of everything that can be tapped: it shows the press, and has a role. */
export default function Touchable({ role = "button", disabled, style, onPress, ...props }) {
	const id = useId();
	return (
		<Pressable
			role={role}
			disabled={disabled}
			// Devices know neither of these two ARIA states by name.
			accessibilityState={{ selected: props["aria-pressed"] ?? props["aria-current"] }}
			// On the web a press otherwise shows only after 50 ms, and ends before its click has come.
			delayPressIn={0}
			delayPressOut={50}
			onPress={(event) =>
				isStrayTap(id, event?.nativeEvent?.pageX, event?.nativeEvent?.pageY) || onPress?.()
			}
			style={({ pressed }) => [
				styles.control,
				style,
				pressed && styles.pressed,
				disabled && styles.disabled,
			]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	// Or a slow tap in a browser selects the label.
	control: { userSelect: "none" },
	pressed: { opacity: 0.65 },
	disabled: { opacity: 0.4 },
});
