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

/** Over the title bar or a tablet's map legend, clear of the list's rows and the tables. */
export default function Toasts({ overSheet }) {
	// A frame behind the change that it reports, so that the change itself is not held up.
	const toasts = useDeferredValue(
		useToastStore((state) => state.toasts),
		NONE,
	);
	const { isPhone, width } = useLayout();
	const insets = useSafeAreaInsets();
	const size = { width: Math.min(WIDTH, width - MARGIN * 2) };
	// With a sheet open, the keyboard may cover the bottom. The legend has room for only one.
	const goesOnTop = ({ slot }) => isPhone || overSheet || slot !== "outcome";
	const pile = (shown, place) => (
		<Stack gap="xs" style={[styles.toasts, size, place]}>
			{shown.map((toast) => (
				<Toast key={toast.slot} {...toast} />
			))}
		</Stack>
	);
	return (
		<>
			{pile(toasts.filter(goesOnTop), { top: insets.top + MARGIN / 2, left: insets.left + MARGIN })}
			{pile(
				toasts.filter((toast) => !goesOnTop(toast)),
				{ bottom: insets.bottom + MARGIN / 2, right: insets.right + MARGIN },
			)}
		</>
	);
}

const styles = StyleSheet.create({ toasts: { position: "absolute", pointerEvents: "box-none" } });
