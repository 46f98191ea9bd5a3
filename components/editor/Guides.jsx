import { memo } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { themedStyles } from "../../hooks/useTheme.js";

/** The lines that show what a gesture has snapped to, and the box that selects several tables. */
function Guides({ camera, pull }) {
	const styles = useStyles();

	const upright = useAnimatedStyle(() => {
		const guide = pull.get()?.guides?.x ?? null;
		if (guide === null) return { display: "none" };
		return {
			display: "flex",
			transform: [{ translateX: guide * camera.get().scale + camera.get().x }],
		};
	});

	const level = useAnimatedStyle(() => {
		const guide = pull.get()?.guides?.y ?? null;
		if (guide === null) return { display: "none" };
		return {
			display: "flex",
			transform: [{ translateY: guide * camera.get().scale + camera.get().y }],
		};
	});

	const lasso = useAnimatedStyle(() => {
		const box = pull.get()?.lasso;
		if (!box) return { display: "none" };
		const { x, y, scale } = camera.get();
		return {
			display: "flex",
			left: box.x * scale + x,
			top: box.y * scale + y,
			width: box.w * scale,
			height: box.h * scale,
		};
	});

	return (
		<>
			<Animated.View testID="guide" style={[styles.mark, styles.upright, upright]} />
			<Animated.View testID="guide" style={[styles.mark, styles.level, level]} />
			<Animated.View style={[styles.mark, styles.lasso, lasso]} />
		</>
	);
}

export default memo(Guides);

const useStyles = themedStyles(({ brand, radius }) => ({
	mark: { position: "absolute", backgroundColor: brand.amber, pointerEvents: "none" },
	upright: { width: 1, height: "100%" },
	level: { height: 1, width: "100%" },
	lasso: { opacity: 0.2, borderRadius: radius.sm },
}));
