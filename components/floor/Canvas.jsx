import { toRoom } from "@porchlight/domain/floor/camera.js";
import { tableAt } from "@porchlight/domain/floor/hitTest.js";
import { ROOM } from "@porchlight/domain/floor/measures.js";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";
import { isStrayTap } from "../ui/strayTaps.js";
import { canvasGesture } from "./canvasGesture.js";
import { usePointerExtras } from "./usePointerExtras";

/** A room that pans and zooms, with `children` drawn in floor units. `onTap` gets the table hit, if any. */
export default function Canvas({ label, view, tables, onTap, editing, children }) {
	const { camera, viewport, onViewMoved } = view;
	const touch = useSharedValue(null);
	const ref = usePointerExtras(view.zoomBy);
	const tapAt = useLatestCallback((finger, seenBy) => {
		if (isStrayTap(touch, finger.absoluteX, finger.absoluteY)) return;
		onTap(tableAt(tables, toRoom(seenBy, finger), seenBy.scale));
	});
	const gesture = useMemo(
		() => canvasGesture({ camera, viewport, touch, onViewMoved, onTap: tapAt, ...editing }),
		[camera, viewport, touch, onViewMoved, tapAt, editing],
	);
	const looking = useAnimatedStyle(() => {
		const { x, y, scale } = camera.get();
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
	});

	return (
		<View ref={ref} role="group" aria-label={label} onLayout={view.onLayout} style={styles.window}>
			<GestureDetector gesture={gesture}>
				<View collapsable={false} style={styles.window}>
					<Animated.View style={[styles.room, looking]}>{children}</Animated.View>
				</View>
			</GestureDetector>
		</View>
	);
}

const styles = StyleSheet.create({
	window: { flex: 1, overflow: "hidden" },
	room: {
		position: "absolute",
		width: ROOM.width,
		height: ROOM.height,
		transformOrigin: "left top",
		willChange: "transform",
	},
});
