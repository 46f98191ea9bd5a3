import { mapValues } from "@porchlight/domain/lists.js";

const PALETTES = {
	dark: {
		page: "#0C0F17",
		card: "#151923",
		raised: "#1E2433",
		text: "#F8FAFC",
		muted: "#94A3B8",
		hairline: "#94A3B81F",
		outline: "#94A3B859",
		grid: "#94A3B814",
		veil: "#0C0F17B3",
		backdrop: "#05070CB8",
		shadow: "#00000066",
		tintStrength: 0.15,
		inks: {
			amber: "#F59E0B",
			blue: "#60A5FA",
			green: "#4ADE80",
			rose: "#FB7185",
			violet: "#A78BFA",
			grey: "#94A3B8",
			red: "#F87171",
		},
		serverInks: [
			"#22D3EE",
			"#F0ABFC",
			"#FDE047",
			"#FB923C",
			"#A5B4FC",
			"#BEF264",
			"#F9A8D4",
			"#5EEAD4",
			"#D6BC9A",
			"#E2E8F0",
		],
	},
	light: {
		page: "#F6F4EF",
		card: "#FFFFFF",
		raised: "#EFECE4",
		text: "#151923",
		muted: "#505C70",
		hairline: "#3341551F",
		outline: "#33415559",
		grid: "#33415514",
		veil: "#F6F4EFB3",
		backdrop: "#15192380",
		shadow: "#15192326",
		tintStrength: 0.12,
		inks: {
			amber: "#964A06",
			blue: "#1D4ED8",
			green: "#146C36",
			rose: "#BE123C",
			violet: "#6D28D9",
			grey: "#505C70",
			red: "#B91C1C",
		},
		serverInks: [
			"#0B667F",
			"#A21CAF",
			"#756000",
			"#B03A0A",
			"#4338CA",
			"#436B0D",
			"#B01657",
			"#0D6B63",
			"#78502A",
			"#334155",
		],
	},
};

/** The same in both schemes. Text on amber is dark, because white cannot be read on it. */
const BRAND = {
	amber: "#F59E0B",
	gradient: ["#F59E0B", "#D97706"],
	onAmber: "#1A1203",
	flame: "#FDE68A",
	tile: "#2B2215",
	paper: "#FFFFFF",
};

export const TEXT_SCALES = { regular: 1, large: 1.12, largest: 1.25 };

const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
const radius = { sm: 6, md: 10, lg: 14, xl: 18, xxl: 24, pill: 999 };
const font = {
	regular: "Inter_400Regular",
	semibold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
	serif: "Fraunces_600SemiBold",
};

const TYPE = {
	caption: [13, font.regular],
	label: [13, font.semibold],
	body: [15, font.regular],
	strong: [15, font.semibold],
	input: [17, font.regular],
	heading: [17, font.bold],
	title: [20, font.bold],
	figure: [24, font.bold],
	display: [30, font.bold],
	name: [24, font.serif],
	brand: [30, font.serif],
};

function blend(hex, base, share) {
	const channels = [1, 3, 5].map((start) => {
		const [over, under] = [hex, base].map((color) => parseInt(color.slice(start, start + 2), 16));
		return Math.round(over * share + under * (1 - share));
	});
	return `rgb(${channels.join(", ")})`;
}

function buildTheme(scheme, textScale) {
	const { inks, serverInks, tintStrength, ...color } = PALETTES[scheme];
	// A tone is an ink for text, a hue for solid shapes, and the tint that the ink can be read on.
	const toneOf = (ink, hue = ink) => ({
		ink,
		hue,
		tint: blend(hue, color.card, tintStrength),
		edge: blend(hue, color.card, 0.45),
	});
	const tone = { ...mapValues(inks, toneOf), amber: toneOf(inks.amber, BRAND.amber) };
	const serverTones = serverInks.map((ink) => toneOf(ink));
	return {
		scheme,
		textScale,
		space,
		radius,
		font,
		color,
		brand: BRAND,
		target: 44,
		listPane: { width: 410, borderRightWidth: 1, borderColor: color.hairline },
		panel: {
			borderWidth: 1,
			borderColor: color.hairline,
			borderRadius: radius.xl,
			backgroundColor: color.card,
		},
		ink: { ...inks, plain: color.text, muted: color.muted, onAmber: BRAND.onAmber },
		tone,
		tinted: mapValues(tone, ({ tint, edge }) => ({ backgroundColor: tint, borderColor: edge })),

		heat: [
			{ fill: color.raised, ink: "muted" },
			...[0.12, 0.26, 0.42, 0.78, 1].map((share) => ({
				fill: blend(BRAND.amber, color.card, share),
				ink: share > 0.5 ? "onAmber" : "plain",
			})),
		],
		serverTone: (server) => serverTones[server.colorIndex % serverTones.length],
		type: mapValues(TYPE, ([size, fontFamily]) => ({
			fontFamily,

			fontSize: Math.round(size * textScale),
			lineHeight: Math.round(size * textScale * 1.35),
		})),
	};
}

const themes = {};

export const themeFor = (scheme, textSize) =>
	(themes[`${scheme} ${textSize}`] ??= buildTheme(scheme, TEXT_SCALES[textSize]));
