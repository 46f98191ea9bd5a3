import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { TOAST_MS } from "../../stores/useToastStore.js";

// A transition has to start from a frame that has been drawn.
const FIRST_FRAME_MS = 100;

// A transition and not keyframes, which make a browser restyle the whole page as they are added.
export default function Countdown({ until, color }) {
	const [msLeft] = useState(() => Math.max(until - Date.now(), 0));
	const [running, setRunning] = useState(false);

	useEffect(() => {
		const timer = setTimeout(() => setRunning(true), FIRST_FRAME_MS);
		return () => clearTimeout(timer);
	}, []);

	const shrinking = {
		transform: [{ scaleX: running ? 0 : msLeft / TOAST_MS }],
		transitionProperty: "transform",
		transitionDuration: msLeft,
		transitionTimingFunction: "linear",
	};
	return <Animated.View style={[styles.bar, shrinking, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
	bar: { position: "absolute", left: 0, right: 0, bottom: 0, height: 3, transformOrigin: "left" },
});
