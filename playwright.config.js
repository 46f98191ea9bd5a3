import { defineConfig } from "@playwright/test";
import { launchOptions, TABLET } from "./test/support/chromium.js";

export default defineConfig({
	fullyParallel: true,
	forbidOnly: true,
	workers: "75%",
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: process.env.CI ? "list" : "dot",
	use: {
		...TABLET,
		launchOptions: launchOptions(),
		actionTimeout: 15_000,
		screenshot: "only-on-failure",
	},
	projects: ["api", "sync", "browser", "gateway", "screenshots"].map((name) => ({
		name,
		testDir: `test/${name}`,
	})),
});
