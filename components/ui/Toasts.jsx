import { useDeferredValue } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout.js";
import { useToastStore } from "../../stores/useToastStore.js";
import Stack from "./Stack.jsx";
import Toast from "./Toast.jsx";

const NONE = [];
const MARGIN = 8;
const WIDTH = 420;

/** Over a phone's title bar or a tablet's map legend, where they cover nothing that a host taps. */
export default function Toasts({ overSheet }) {
	// A frame behind the change that it reports, so that the change itself is not held up.
	const toasts = useDeferredValue(
		useToastStore((state) => state.toasts),
		NONE,
	);
	const { isPhone, width } = useLayout();
	const insets = useSafeAreaInsets();
	// With a sheet open, the keyboard may cover the bottom.
	const place =
		isPhone || overSheet ? { top: insets.top + MARGIN / 2 } : { bottom: insets.bottom + MARGIN };
	return (
		<Stack
			gap="xs"
			style={[
				styles.toasts,
				place,
				{ right: insets.right + MARGIN, width: Math.min(WIDTH, width - MARGIN * 2) },
			]}
		>
			{toasts.map((toast) => (
				<Toast key={toast.slot} {...toast} />
			))}
		</Stack>
	);
}

const styles = StyleSheet.create({ toasts: { position: "absolute", pointerEvents: "box-none" } });
