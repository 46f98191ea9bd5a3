import { useDeferredValue } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout.js";
import { isOutcome, useToastStore } from "../../stores/useToastStore.js";
import Stack from "./Stack.jsx";
import Toast from "./Toast.jsx";

const NONE = [];
const MARGIN = 8;
const WIDTH = 420;

/** Clear of the tabs, the list's rows and the tables. On a phone that leaves room for only the newest. */
export default function Toasts({ overSheet }) {
	// A frame behind the change that it reports, so that the change itself is not held up.
	const toasts = useDeferredValue(
		useToastStore((state) => state.toasts),
		NONE,
	);
	const { isPhone, isWide, width } = useLayout();
	const insets = useSafeAreaInsets();
	const size = { width: Math.min(WIDTH, width - MARGIN * 2) };
	const top = { top: insets.top + MARGIN / 2 };
	const bottom = { bottom: insets.bottom + MARGIN / 2 };
	const left = { left: insets.left + MARGIN };
	const pile = (shown, ...place) => (
		<Stack gap="xs" style={[styles.toasts, size, place]}>
			{shown.map((toast) => (
				<Toast key={toast.slot} {...toast} />
			))}
		</Stack>
	);

	// With a sheet open, the keyboard may cover the bottom.
	if (isPhone) return pile(toasts.slice(-1), isWide && !overSheet ? bottom : top, left);
	if (overSheet) return pile(toasts, top, left);
	return (
		<>
			{pile(
				toasts.filter((toast) => !isOutcome(toast)),
				top,
				left,
			)}
			{pile(toasts.filter(isOutcome), bottom, { right: insets.right + MARGIN })}
		</>
	);
}

const styles = StyleSheet.create({ toasts: { position: "absolute", pointerEvents: "box-none" } });
