import { toRoom } from "@porchlight/domain/floor/camera.js";
import { tableAt } from "@porchlight/domain/floor/hitTest.js";
import { ROOM } from "@porchlight/domain/floor/measures.js";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
	useAnimatedStyle,
	useDerivedValue,
	useSharedValue,
} from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";
import { isStrayTap } from "../ui/strayTaps.js";
import { canvasGesture } from "./canvasGesture.js";
import { usePointerExtras } from "./usePointerExtras";

/** A room that pans and zooms, with `children` drawn in floor units. `onTap` gets the table hit, if any. */
export default function Canvas({ label, view, readTables, onTap, editing, children }) {
	const { camera, viewport, onViewMoved } = view;
	const touch = useSharedValue(null);
	const ref = usePointerExtras(view.zoomBy);
	const tapAt = useLatestCallback((finger, seenBy) => {
		if (isStrayTap(touch, finger.absoluteX, finger.absoluteY)) return;
		onTap(tableAt(readTables(), toRoom(seenBy, finger), seenBy.scale));
	});
	const gesture = useMemo(
		() => canvasGesture({ camera, viewport, touch, onViewMoved, onTap: tapAt, ...editing }),
		[camera, viewport, touch, onViewMoved, tapAt, editing],
	);
	// The room is painted at the scale that it rests at. A gesture only moves and stretches that picture.
	const restingScale = useDerivedValue(() => (touch.get()?.camera ?? camera.get()).scale);
	const resting = useAnimatedStyle(() => ({ transform: [{ scale: restingScale.get() }] }));
	const moving = useAnimatedStyle(() => {
		const { x, y, scale } = camera.get();
		return {
			transform: [
				{ translateX: Math.round(x) },
				{ translateY: Math.round(y) },
				{ scale: scale / restingScale.get() || 1 },
			],
		};
	});

	return (
		<View ref={ref} role="group" aria-label={label} onLayout={view.onLayout} style={styles.window}>
			<GestureDetector gesture={gesture}>
				<View collapsable={false} style={styles.window}>
					<Animated.View style={[styles.room, styles.picture, moving]}>
						<Animated.View style={[styles.room, resting]}>{children}</Animated.View>
					</Animated.View>
				</View>
			</GestureDetector>
		</View>
	);
}

const styles = StyleSheet.create({
	window: { flex: 1, overflow: "hidden", contain: "strict" },
	room: {
		position: "absolute",
		width: ROOM.width,
		height: ROOM.height,
		transformOrigin: "left top",
	},
	picture: { willChange: "transform" },
});
