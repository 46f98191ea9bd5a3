import { centerOf, vectorBetween } from "@porchlight/domain/floor/geometry.js";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { themedStyles } from "../../hooks/useTheme.js";
import { cornerRadiusOf } from "../floor/tablePaths.js";
import EditorTables from "./EditorTables.jsx";

/** What a finger holds. It follows by animated styles alone, so nothing is drawn again in mid-gesture. */
export default function HeldTables({ grab: { kind, tables }, pull }) {
	const styles = useStyles();
	const [first] = tables;
	const center = centerOf(first);

	const following = useAnimatedStyle(() => {
		const { x, y } = vectorBetween(center, centerOf(pull.get()?.frame ?? first));
		return { transform: [{ translateX: x }, { translateY: y }] };
	});

	const turning = useAnimatedStyle(() => {
		const { rotation } = pull.get()?.frame ?? first;
		return {
			transform: [
				{ translateX: center.x },
				{ translateY: center.y },
				{ rotate: `${rotation - first.rotation}deg` },
				{ translateX: -center.x },
				{ translateY: -center.y },
			],
		};
	});

	const stretching = useAnimatedStyle(() => {
		const frame = pull.get()?.frame ?? first;
		const { w, h, rotation } = frame;
		return {
			left: center.x - w / 2,
			top: center.y - h / 2,
			width: w,
			height: h,
			borderRadius: cornerRadiusOf(frame),
			transform: [{ rotate: `${rotation}deg` }],
		};
	});

	// A table that is being resized is just its top. Its chairs are set out again when it is let go.
	const animate = (furniture) =>
		kind === "resize" ? (
			<Animated.View style={[styles.top, stretching]} />
		) : (
			<Animated.View style={[styles.layer, turning]}>{furniture}</Animated.View>
		);

	return (
		<Animated.View aria-hidden style={[styles.layer, following]}>
			<EditorTables
				tables={tables}
				selectedIds={tables.map(({ id }) => id)}
				wrapFurniture={animate}
			/>
		</Animated.View>
	);
}

const useStyles = themedStyles(({ tone: { amber } }) => ({
	layer: { position: "absolute", pointerEvents: "none", willChange: "transform" },
	top: {
		position: "absolute",
		borderWidth: 3,
		borderColor: amber.ink,
		backgroundColor: amber.tint,
	},
}));
