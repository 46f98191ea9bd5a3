import { boxInView, fitting, keepRoomInView, zoomed } from "@porchlight/domain/floor/camera.js";
import { useCallback, useMemo, useState } from "react";
import { useSharedValue } from "react-native-reanimated";

/** Which part of a room a canvas shows. `size` is null until the canvas has been laid out. */
export function useCamera(headroom) {
	const camera = useSharedValue({ x: 0, y: 0, scale: 0 });
	const viewport = useSharedValue({ width: 0, height: 0 });
	const [size, setSize] = useState(null);
	const [moved, setMoved] = useState(false);
	const onViewMoved = useCallback(() => setMoved(true), []);

	const controls = useMemo(
		() => ({
			onLayout({ nativeEvent }) {
				const { width, height } = nativeEvent.layout;
				// A hidden tab measures nothing, and should come back as it was left.
				if (!width || !height || (width === size?.width && height === size?.height)) return;
				viewport.set({ width, height });
				setSize({ width, height });
			},
			fit(tables) {
				if (size) camera.set(fitting(tables, size, headroom));
				setMoved(false);
			},
			zoomBy(factor, point = { x: size.width / 2, y: size.height / 2 }) {
				camera.set(keepRoomInView(zoomed(camera.get(), point, factor), size));
				setMoved(true);
			},
			boxInView: () => boxInView(camera.get(), size),
		}),
		[camera, viewport, size, headroom],
	);

	return { camera, viewport, size, moved, onViewMoved, ...controls };
}
