import { KeyboardAvoidingView, Platform, StyleSheet } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCaretRemoval } from "../../hooks/useCaretRemoval";
import { useLayout } from "../../hooks/useLayout.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { leaveSheet, useSheetStore } from "../../stores/useSheetStore.js";
import Toasts from "./Toasts.jsx";
import Touchable from "./Touchable.jsx";

// It starts out visible, so that the tap which opens a sheet is answered in the very next frame.
const RISE = { from: { translateY: 16 }, to: { translateY: 0 } };

/** Draws the open sheet, if there is one, and the toasts above whatever is on top. */
export default function Overlays() {
	const styles = useStyles();
	const sheet = useSheetStore((state) => state.sheet);
	const { width, height, isPhone } = useLayout();
	const insets = useSafeAreaInsets();
	useCaretRemoval(!sheet);
	if (!sheet) return <Toasts />;
	return (
		<Modal
			isVisible
			aria-labelledby="sheet-title"
			deviceWidth={width}
			deviceHeight={height}
			animationIn={RISE}
			animationInTiming={120}
			backdropTransitionInTiming={120}
			backdropOpacity={1}
			useNativeDriver={Platform.OS !== "web"}
			statusBarTranslucent
			onModalShow={() => useSheetStore.setState({ modalShown: true })}
			onBackButtonPress={leaveSheet}
			customBackdrop={
				<Touchable
					role="none"
					aria-hidden
					tabIndex={-1}
					onPress={leaveSheet}
					style={styles.backdrop}
				/>
			}
			style={styles.modal}
		>
			<KeyboardAvoidingView
				behavior="padding"
				style={[styles.frame, isPhone && styles.fromBottom, { paddingTop: insets.top }]}
			>
				{sheet}
			</KeyboardAvoidingView>
			<Toasts overSheet />
		</Modal>
	);
}

const useStyles = themedStyles(({ color }) => ({
	modal: { margin: 0 },
	backdrop: { ...StyleSheet.absoluteFill, backgroundColor: color.backdrop, cursor: "auto" },
	frame: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
	fromBottom: { justifyContent: "flex-end" },
}));
