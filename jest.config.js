// These ship only as ES modules or untranspiled, so Babel has to see them.
const TRANSPILED = "(@?react-native|@?expo|@react-navigation|standard-navigation|uuid)";

const onDevice = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: ["<rootDir>/test/native/*.test.{js,jsx}"],
	resolver: "react-native-worklets/jest/resolver",
	setupFilesAfterEnv: ["<rootDir>/test/native/setup.js"],
	transformIgnorePatterns: [
		`/node_modules/(?!${TRANSPILED})`,
		"/react-native-worklets/plugin/",
		"/@react-native/babel-preset/",
	],
});

export default {
	testTimeout: 120_000,
	projects: [
		{ displayName: "domain", testMatch: ["<rootDir>/test/domain/*.test.js"] },
		onDevice("ios"),
		onDevice("android"),
	],
};
