export const PRESETS = [
	{ name: "Bar stool", shape: "round", seats: 1, w: 60, h: 60 },
	{ name: "Square 2", shape: "rect", seats: 2, w: 80, h: 80 },
	{ name: "Round 2", shape: "round", seats: 2, w: 80, h: 80 },
	{ name: "Square 4", shape: "rect", seats: 4, w: 100, h: 100 },
	{ name: "Round 4", shape: "round", seats: 4, w: 100, h: 100 },
	{ name: "Booth 4", shape: "rect", seats: 4, w: 140, h: 80 },
	{ name: "Long 6", shape: "rect", seats: 6, w: 180, h: 100 },
	{ name: "Round 6", shape: "round", seats: 6, w: 140, h: 140 },
	{ name: "Long 8", shape: "rect", seats: 8, w: 240, h: 100 },
	{ name: "Round 8", shape: "round", seats: 8, w: 160, h: 160 },
];

export const DEFAULT_PRESET = PRESETS.find((preset) => preset.name === "Square 4");
