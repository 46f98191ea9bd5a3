import { mapValues } from "@porchlight/domain/lists.js";
import { use, useDeferredValue, useLayoutEffect, useMemo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { createStore } from "zustand";
import { useCaretRemoval } from "../../hooks/useCaretRemoval";
import { IsShownContext, ShownStoresContext } from "../../hooks/useShownStore.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { usePaneStore } from "../../stores/usePaneStore.js";

const CATCH_UP_MS = 5000;

// Out of sight a copy still catches up now and then, so that little is left for when it comes back.
function follow(store, copy, closely) {
	const catchUp = () => copy.setState(store.getState(), true);
	if (closely) {
		catchUp();
		return store.subscribe(catchUp);
	}
	const timer = setInterval(catchUp, CATCH_UP_MS);
	return () => clearInterval(timer);
}

/**
 * One of several views that take turns in a place, such as a tab, a room or a list. While another
 * is `shown` it stays mounted, so that coming back is quick, but it adds nothing to a tap.
 */
export default function Pane({ name, shown, children }) {
	const styles = useStyles();
	const isAwake = usePaneStore(({ waking }) => shown || waking === name);
	const stores = use(ShownStoresContext);
	const copies = useMemo(() => mapValues(stores, (store) => createStore(store.getState)), [stores]);
	// The tap that first opens a pane is answered before the pane is filled.
	const isFilled = useDeferredValue(true, false);

	useCaretRemoval(!shown);

	useLayoutEffect(() => {
		const stops = Object.keys(stores).map((key) => follow(stores[key], copies[key], isAwake));
		return () => stops.forEach((stop) => stop());
	}, [isAwake, stores, copies]);

	return (
		<ShownStoresContext value={copies}>
			<IsShownContext value={use(IsShownContext) && shown}>
				<View
					aria-hidden={!shown}
					// Or a device would move the children to another parent each time that the pane is shown.
					collapsable={false}
					style={[styles.pane, !shown && styles.behind, !isAwake && styles.asleep]}
				>
					{isFilled && children}
				</View>
			</IsShownContext>
		</ShownStoresContext>
	);
}

const useStyles = themedStyles(({ color }) => ({
	// With `pointerEvents` of its own, a browser need not paint it again when a navigator changes them.
	pane: {
		...StyleSheet.absoluteFill,
		backgroundColor: color.page,
		pointerEvents: "auto",
		contain: "strict",
	},
	behind: { zIndex: -1 },
	asleep: Platform.select({ web: { contentVisibility: "hidden" } }),
}));
