import { clamp } from "@porchlight/domain/floor/geometry.js";
import { useRef, useState } from "react";
import { View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import { themedStyles } from "../../hooks/useTheme.js";
import Button from "../ui/Button.jsx";
import Mark from "../ui/Mark.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import Lesson from "./Lesson.jsx";
import { LESSONS } from "./lessons.js";

export default function LessonCarousel({ onFinish }) {
	const styles = useStyles();
	const carousel = useRef(null);
	const [current, setCurrent] = useState(0);
	const isLast = current === LESSONS.length - 1;

	const turnTo = (index) => carousel.current.scrollTo({ index });
	const follow = (progress) => setCurrent(clamp(Math.round(progress), 0, LESSONS.length - 1));

	return (
		<>
			<Stack row gap="md" style={styles.bar}>
				<Mark size={40} />
				<Stack grow gap="none">
					<Text variant="heading" role="heading">
						Training guide
					</Text>
					<Text variant="caption" tone="muted" role="status">
						Step {current + 1} of {LESSONS.length}
					</Text>
				</Stack>
				<Button quiet label="Skip" onPress={onFinish} />
			</Stack>
			<Carousel
				ref={carousel}
				data={LESSONS}
				loop={false}
				snapMode="nearest"
				snapMomentum={0.1}
				animation={{ type: "timing", duration: 250 }}
				onProgressChange={follow}
				onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
				renderItem={({ item }) => <Lesson {...item} />}
				style={styles.carousel}
			/>
			<Stack row style={[styles.bar, styles.controls]}>
				<Button
					label="Back"
					disabled={current === 0}
					onPress={() => turnTo(current - 1)}
					style={styles.turn}
				/>
				<Stack row>
					{LESSONS.map(({ title }, index) => (
						<View key={title} style={[styles.dot, index === current && styles.currentDot]} />
					))}
				</Stack>
				<Button
					main
					label={isLast ? "Finish" : "Next"}
					onPress={isLast ? onFinish : () => turnTo(current + 1)}
					style={styles.turn}
				/>
			</Stack>
		</>
	);
}

const useStyles = themedStyles(({ color, brand, space, radius }) => ({
	bar: { padding: space.lg },
	carousel: { flex: 1, width: "100%" },
	controls: { width: "100%", maxWidth: 592, alignSelf: "center", justifyContent: "space-between" },
	turn: { minWidth: 104, minHeight: 50, borderRadius: radius.lg },
	dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: color.outline },
	currentDot: { width: 22, backgroundColor: brand.amber },
}));
