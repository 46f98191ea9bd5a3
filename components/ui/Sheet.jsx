import { useEffect } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { leaveSheet, useSheetStore } from "../../stores/useSheetStore.js";
import Button from "./Button.jsx";
import Form from "./Form";
import IconButton from "./IconButton.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";

const keepEditing = () => useSheetStore.setState({ discard: undefined });

const discardQuestion = (discard) => (
	<>
		<Text variant="strong" grow role="alert">
			Discard what you typed?
		</Text>
		<Button label="Keep" onPress={keepEditing} />
		<Button label="Discard" tone="red" onPress={discard} />
	</>
);

/** The frame of whatever is passed to `openSheet`. While it is `unsaved`, leaving it asks first. */
export default function Sheet({
	title,
	subtitle,
	footer,
	unsaved = false,
	keepsTitle,
	scrollProps,
	children,
}) {
	const styles = useStyles();
	const { isPhone, isShort } = useLayout();
	// Above the keyboard, a phone on its side has no room for a title that stays put.
	const titleScrolls = isShort && !keepsTitle;
	const insets = useSafeAreaInsets();
	const discard = useSheetStore((state) => state.discard);

	useEffect(() => useSheetStore.setState({ unsaved }), [unsaved]);

	const header = (
		<Stack row style={!titleScrolls && styles.header}>
			<Stack grow gap="none">
				<Text id="sheet-title" variant="title" role="heading" aria-level={2} numberOfLines={2}>
					{title}
				</Text>
				{subtitle && <Text tone="muted">{subtitle}</Text>}
			</Stack>
			<IconButton icon="close" label="Close" onPress={leaveSheet} style={styles.close} />
		</Stack>
	);

	return (
		<Form style={[styles.sheet, isPhone && [styles.onPhone, { paddingBottom: insets.bottom }]]}>
			{!titleScrolls && header}
			<ScrollView
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.body}
				{...scrollProps}
			>
				{titleScrolls && header}
				{children}
			</ScrollView>
			{footer && (
				<Stack row style={styles.footer}>
					{discard ? discardQuestion(discard) : footer}
				</Stack>
			)}
		</Form>
	);
}

const useStyles = themedStyles(({ color, panel, space, radius }) => ({
	sheet: {
		...panel,
		flexShrink: 1,
		width: "100%",
		maxWidth: 520,
		marginVertical: space.lg,
		overflow: "hidden",
		borderRadius: radius.xxl,
	},
	onPhone: { marginBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
	header: { paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom: space.sm },
	close: { borderRadius: radius.pill },
	body: {
		gap: space.lg,
		paddingHorizontal: space.xl,
		paddingTop: space.sm,
		paddingBottom: space.xl,
	},
	footer: {
		justifyContent: "flex-end",
		paddingHorizontal: space.xl,
		paddingVertical: space.md,
		borderTopWidth: 1,
		borderColor: color.hairline,
	},
}));
