import { Pressable, StyleSheet } from "react-native";

/** The base of everything that can be tapped: it shows the press, and has a role. */
export default function Touchable({ role = "button", disabled, style, ...props }) {
	return (
		<Pressable
			role={role}
			disabled={disabled}
			// On the web a press otherwise shows only after 50 ms.
			delayPressIn={0}
			style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
