import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const TOOLING = ["./dev", "./test", "./bench"];
const APP_LAYERS = [
	["./index.js", "./app"],
	["./components"],
	["./hooks"],
	["./services", "./stores"],
	["./constants"],
];
const APP = APP_LAYERS.flat();

const zones = [
	...APP_LAYERS.map((target, depth) => ({
		target,
		from: [...APP_LAYERS.slice(0, depth).flat(), "./server", ...TOOLING],
	})),
	{ target: "./server", from: [...APP, ...TOOLING] },
	{ target: "./domain", from: [...APP, "./server", ...TOOLING] },
];

export default defineConfig([
	globalIgnores(["**/dist/", "**/.expo/", "test-results/"]),
	expo,
	{
		rules: {
			eqeqeq: "error",
			"no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
			"no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
			"prefer-const": "error",
			"import/named": "error",
			"import/no-cycle": ["error", { ignoreExternal: true }],
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
			"import/no-restricted-paths": ["error", { zones }],
		},
	},
	{
		files: ["server/**", "dev/**", "test/**", "bench/**", "*.config.{js,cjs}"],
		languageOptions: { globals: globals.node },
	},
	{
		files: ["test/**/*.test.{js,jsx}", "test/native/**"],
		languageOptions: { globals: globals.jest },
	},
	{
		files: ["domain/**"],
		rules: {
			"no-restricted-imports": ["error", { patterns: ["react*", "expo*", "drizzle*", "node:*"] }],
			"no-restricted-properties": ["error", { object: "Date", property: "now" }],
			"no-restricted-syntax": [
				"error",
				{
					selector: "NewExpression[callee.name='Date'][arguments.length=0]",
					message: "Rules are told the time.",
				},
			],
		},
	},
]);
