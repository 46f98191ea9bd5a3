import { centerOf } from "@porchlight/domain/floor/geometry.js";
import { handleLayout, RESIZE_HANDLES } from "@porchlight/domain/floor/hitTest.js";
import { TOUCH_TARGET } from "@porchlight/domain/floor/measures.js";
import { memo } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { themedStyles } from "../../hooks/useTheme.js";
import Icon from "../ui/Icon.jsx";
import AngleReadout from "./AngleReadout.jsx";

const DOT = 16;
const KNOB = 30;

/** Drawn in screen pixels over the canvas, so that they keep their size. The canvas does the hit test. */
function Handles({ table, camera, pull }) {
	const styles = useStyles();

	const around = useAnimatedStyle(() => {
		const frame = pull.get()?.frame ?? table;
		const { x, y, scale } = camera.get();
		if (scale === 0) return { opacity: 0 };
		const center = centerOf(frame);
		const { reachX, reachY } = handleLayout(frame, scale);
		return {
			opacity: 1,
			width: reachX * scale * 2,
			height: reachY * scale * 2,
			transform: [
				{ translateX: (center.x - reachX) * scale + x },
				{ translateY: (center.y - reachY) * scale + y },
				{ rotate: `${frame.rotation}deg` },
			],
		};
	});

	return (
		<>
			<Animated.View aria-hidden style={[styles.handles, around]}>
				<View style={styles.outline} />
				<View style={styles.stem} />
				{RESIZE_HANDLES.map(({ x, y }) => (
					<View
						key={`${x} ${y}`}
						testID={`handle ${x} ${y}`}
						style={[styles.dot, { left: `${(x + 1) * 50}%`, top: `${(y + 1) * 50}%` }]}
					/>
				))}
				<View testID="handle rotate" style={styles.knob}>
					<Icon name="refresh" size={18} tone="onAmber" />
				</View>
			</Animated.View>
			<AngleReadout />
		</>
	);
}

export default memo(Handles);

const useStyles = themedStyles(({ brand, color, ink, radius }) => ({
	handles: { position: "absolute", pointerEvents: "none", willChange: "transform" },
	outline: { flex: 1, borderWidth: 1, borderColor: ink.amber, opacity: 0.6 },
	stem: {
		position: "absolute",
		left: "50%",
		top: -TOUCH_TARGET,
		width: 1,
		height: TOUCH_TARGET,
		backgroundColor: ink.amber,
	},
	dot: {
		position: "absolute",
		width: DOT,
		height: DOT,
		margin: -DOT / 2,
		borderWidth: 2,
		borderColor: ink.amber,
		borderRadius: radius.pill,
		backgroundColor: color.card,
	},
	knob: {
		position: "absolute",
		left: "50%",
		top: -TOUCH_TARGET,
		width: KNOB,
		height: KNOB,
		margin: -KNOB / 2,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.pill,
		backgroundColor: brand.amber,
	},
}));
