export const PARTY_LOOKS = {
	waiting: { label: "Waiting", tone: "blue" },
	notified: { label: "Notified", tone: "amber" },
	confirmed: { label: "Confirmed", tone: "green" },
	seated: { label: "Seated", tone: "green" },
	cancelled: { label: "Cancelled", tone: "red" },
	noshow: { label: "No-show", tone: "grey" },
};

export const TABLE_LOOKS = {
	open: { tone: "blue", icon: "ellipse-outline" },
	seated: { tone: "green", icon: "people" },
	checkdown: { tone: "rose", icon: "receipt" },
	blocked: { tone: "violet", icon: "lock-closed" },
	closed: { tone: "grey", icon: "close-circle" },
};

export const LEVEL_TONES = { near: "amber", full: "red" };

export const ROLE_NAMES = { host: "Host", manager: "Manager" };
