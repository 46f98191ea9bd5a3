import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useEditorStore } from "../../stores/useEditorStore.js";
import EditorTable from "./EditorTable.jsx";

/** What the finger holds, on a layer of its own, so that the rest of the room is not drawn again. */
export default function HeldTables({ pull }) {
	const grab = useEditorStore((editor) => editor.grab);
	const preview = useEditorStore((editor) => editor.preview);
	const following = useAnimatedStyle(() => {
		const offset = pull.get()?.offset;
		return { transform: [{ translateX: offset?.x ?? 0 }, { translateY: offset?.y ?? 0 }] };
	});
	const tables = preview ? [preview] : (grab?.tables ?? []);
	return (
		<Animated.View aria-hidden style={[styles.layer, following]}>
			{tables.map((table) => (
				<EditorTable key={table.id} table={table} selected />
			))}
		</Animated.View>
	);
}

const styles = StyleSheet.create({ layer: { position: "absolute", pointerEvents: "none" } });
