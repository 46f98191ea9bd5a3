import { centerOf } from "@porchlight/domain/floor/geometry.js";
import { characterCount } from "@porchlight/domain/text.js";
import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Icon from "../ui/Icon.jsx";

// Sizes are in floor units. A character is about this much of its font's size across.
const LARGEST_LABEL = 26;
const LABEL_GLYPH = 0.78;
const CAPTION_GLYPH = 0.58;
const HEIGHT_FOR_NOTE = { rect: 80, round: 100 };
const WIDTH_FOR_WORDS = { rect: 0.86, round: 0.76 };
const ACTIVATE = [{ name: "activate" }];

// Ready-made, because a browser takes much longer over inline styles.
const SIZES = StyleSheet.create({
	...Array.from({ length: LARGEST_LABEL + 1 }, (_, size) => ({
		fontSize: size,
		lineHeight: Math.round(size * 1.17),
	})),
});
const sized = (size) => SIZES[Math.floor(size)];

// Fingers are handled by the canvas. These are for screen readers, and for a keyboard's click, which has no `detail`.
const activating = (onActivate, table) => ({
	role: "button",
	accessible: true,
	accessibilityActions: ACTIVATE,
	onAccessibilityAction: () => onActivate(table),
	onClick: (event) => event.detail === 0 && onActivate(table),
});

/** A table's label and `icon`, with a `caption` and a `note` under them and a `tag` over them, always upright. */
function TableWords({ table, tone, icon, caption, note, tag, tagTone, name, pressed, onActivate }) {
	const styles = useStyles();
	const { label, w, h, rotation, shape } = table;
	const isOnEnd = Math.round(rotation / 90) % 2 === 1;
	const [width, height] = isOnEnd ? [h, w] : [w, h];
	const center = centerOf(table);
	const room = width * WIDTH_FOR_WORDS[shape];
	const labelSize = Math.min(
		LARGEST_LABEL,
		height * 0.3,
		room / ((characterCount(label) + (icon ? 1.1 : 0)) * LABEL_GLYPH),
	);
	const captionSize = Math.min(17, height * 0.24, room / (caption.length * CAPTION_GLYPH));
	return (
		<View
			aria-label={name}
			aria-pressed={pressed}
			accessibilityState={{ selected: pressed }}
			{...(onActivate && activating(onActivate, table))}
			style={[
				styles.words,
				{ left: center.x - width / 2, top: center.y - height / 2, width, height },
			]}
		>
			<Text allowFontScaling={false} style={[styles.label, sized(labelSize)]}>
				{icon && <Icon name={icon} size={labelSize * 0.68} color={tone.ink} />}
				{icon ? `\u2009${label}` : label}
			</Text>
			<Text
				allowFontScaling={false}
				style={[styles.caption, sized(captionSize), { color: tone.ink }]}
			>
				{caption}
			</Text>
			{note && !tag && height >= HEIGHT_FOR_NOTE[shape] && (
				<Text
					allowFontScaling={false}
					numberOfLines={1}
					style={[styles.note, { maxWidth: room * 0.9 }]}
				>
					{note}
				</Text>
			)}
			{tag && (
				<Text
					allowFontScaling={false}
					style={[styles.tag, sized(Math.min(17, height * 0.22)), { backgroundColor: tagTone.ink }]}
				>
					{tag}
				</Text>
			)}
		</View>
	);
}

export default memo(TableWords);

const useStyles = themedStyles(({ color, font }) => ({
	words: { position: "absolute", alignItems: "center", justifyContent: "center" },
	// Static, which spares a browser a layer for each line.
	label: { position: "static", color: color.text, fontFamily: font.bold, textAlign: "center" },
	caption: { position: "static", fontFamily: font.semibold, fontVariant: ["tabular-nums"] },
	note: { position: "static", color: color.text, fontFamily: font.regular, ...sized(14) },
	tag: {
		position: "absolute",
		top: -12,
		paddingHorizontal: 9,
		paddingVertical: 3,
		borderRadius: 13,
		color: color.card,
		fontFamily: font.bold,
	},
}));
