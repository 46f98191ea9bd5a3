import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const launchOptions = () => ({
	executablePath:
		process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean),
});

const touchScreen = (width, height) => ({
	viewport: { width, height },
	hasTouch: true,
	locale: "en-US",
	timezoneId: "America/New_York",
});

export const TABLET = touchScreen(1180, 820);
export const UPRIGHT_TABLET = touchScreen(820, 1180);
export const PHONE = touchScreen(390, 844);
export const PHONE_ON_SIDE = touchScreen(844, 390);
