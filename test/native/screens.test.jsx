import { buildReport, summariseParties } from "@porchlight/domain/stats.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler, Dimensions, Keyboard, Platform } from "react-native";
import App from "../../app/App.jsx";
import { askForLicenseKey } from "../../components/settings/LicenseKeySheet.jsx";
import { Unreachable } from "../../services/api.js";
import { createBilling } from "../../services/billingService.js";
import { setPreferences } from "../../stores/usePreferencesStore.js";
import { useSessionStore } from "../../stores/useSessionStore.js";
import { anEvening } from "../support/evening.js";
import { SAM_PHONE } from "../support/staff.js";

const evening = anEvening();
evening.startShift("Ana", ["T1"]);
evening.addTable("T2", { x: 300, shape: "round" });
evening.addParty("Priya");
evening.pass(15);
evening.seat("Priya", "T2");
evening.addParty("Sam", 3, { phone: SAM_PHONE });

const ANSWERS = {
	"/auth/code": { sent: true },
	"/auth/verify": { token: "token" },
	"/me": { restaurants: [] },
	"/restaurants": { id: "porch" },
	"/restaurants/porch/snapshot": {
		...evening.snapshot,
		revision: 1,
		role: "manager",
		serverTime: evening.now,
	},
	"/restaurants/porch/members": [{ id: "me", email: "ana@example.com", role: "manager" }],
	"/restaurants/porch/subscription": { tier: "starter", salesContact: "sales@example.com" },
	"/restaurants/porch/stats?days=7": {
		...buildReport(
			["2027-01-08"],
			[{ date: "2027-01-08", hour: 18, ...summariseParties(evening.snapshot.parties) }],
		),
		byServer: [{ serverId: "Ana", name: "Ana", colorIndex: 0, guests: 2 }],
	},
};

// Reads are answered and writes hang, so the screens show what the device's own rules make of each tap.
const answer = async (path) => ANSWERS[path] ?? Promise.reject(new Unreachable());
const api = {
	get: answer,
	post: answer,
	patch: answer,
	request: ({ url, method }) => (method ? new Promise(() => {}) : answer(url)),
};
const push = { register: jest.fn(async () => null), notify: jest.fn(), clear: jest.fn() };

const settle = () => act(() => jest.advanceTimersByTimeAsync(200));
const fire = (...event) => settle(fireEvent(...event));
const tap = (name, role = "button") => fire(screen.getAllByRole(role, { name }).at(-1), "press");
const type = (label, text) => fire(screen.getByLabelText(label), "changeText", text);
const activateTable = (label) =>
	fire(screen.getByLabelText(new RegExp(`^${label},`)), "accessibilityAction");
const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeVisible();

async function layOut() {
	const measured = screen.UNSAFE_root.findAll(
		({ type: kind, props }) => typeof kind === "string" && props.onLayout,
	);
	const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 400 } } };
	await act(async () => measured.forEach(({ props }) => props.onLayout(event)));
	await settle();
}

async function launch(session) {
	useSessionStore.setState({ token: null, email: null, restaurantId: null, ...session });
	setPreferences({ trainingDone: Boolean(session) });
	render(<App api={api} push={push} billing={createBilling(api, askForLicenseKey)} />);
	await settle();
	await settle();
}

const atWork = () => launch({ token: "token", email: "ana@example.com", restaurantId: "porch" });

describe.each([
	["phone", 390, 844],
	["tablet", 1180, 820],
])("on a %s", (device, width, height) => {
	beforeEach(async () => {
		jest.useFakeTimers();
		jest.spyOn(console, "error");
		Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

		await AsyncStorage.clear();
	});

	afterEach(() => expect(console.error).not.toHaveBeenCalled());

	test("sign-in, Setup and training", async () => {
		await launch();
		await type("Email", "ana@example.com");
		await tap("Email me a code");
		await type("Six-digit code", "123456");
		await tap("Sign in");
		await screen.findByText("Ireland");
		await type("Restaurant name", "The Front Porch");
		await tap("Create restaurant");
		await screen.findByText("Training guide");
		await layOut();
		// The carousel shows its cards from the UI thread, which Jest does not have.
		expect(
			screen.getByText("Build your floor map", { includeHiddenElements: true }),
		).toBeOnTheScreen();
		await tap("Skip");
		await tap("Turn on notifications");
		expect(push.register).toHaveBeenCalled();
		expectText("2/80 seated");
	});

	test("seat mode puts the keyboard away, and holds Android's Back only while it shows", async () => {
		const [dismiss, listeners] = [jest.spyOn(Keyboard, "dismiss").mockClear(), new Set()];
		jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, listener) => {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		});
		await atWork();
		const before = listeners.size;
		await tap("Seat Sam");
		expect(dismiss).toHaveBeenCalled();
		expect(listeners.size - before).toBe(Platform.OS === "android" ? 1 : 0);
		await tap("Floor", "tab");
		await activateTable("T1");
		expectText("5/80 seated");
		expect(listeners.size).toBe(before);
	});

	test("the waitlist, its sheets and the live floor", async () => {
		await atWork();
		await tap("Add party");
		await type("Name", "Walt");
		await type("Phone", "2025550101");
		expect(screen.getByLabelText("Phone")).toHaveDisplayValue("(202) 555-0101");
		await tap("Add to list");
		await tap("Message Sam");
		await tap("Table ready");
		expectText(/your table is ready, Sam/);
		await tap("Close");
		await tap("Remove Walt");
		await tap(/No-show/);
		await tap("Seat Sam");
		await activateTable("T1");
		expectText("5/80 seated");
		await tap("Floor", "tab");
		await activateTable("T1");
		expect(screen.getByRole("button", { name: "Block" })).toBeDisabled();
	});

	test("the editor", async () => {
		await atWork();
		await tap("Floor", "tab");
		await tap("Edit map");
		await layOut();
		await tap("Add Round 6");
		await tap("Angle: more");
		expectText("Table T3");
		expect(screen.getByLabelText("Angle")).toHaveDisplayValue("15");
		await tap("Add row");
		await tap("Add tables");
		expectText(/^8 tables/);
		await tap("Undo");
		expectText(/^3 tables/);
	});

	test("Servers, Analytics and Settings", async () => {
		await atWork();
		await tap("Servers", "tab");
		expectText("Next up");
		await tap("Edit the shift of Ana");
		await tap("Done");
		await tap("Analytics", "tab");
		await screen.findByText("Wait by hour");
		await layOut();
		expectText("15 min");
		await tap("Settings", "tab");
		for (const [section, sign] of Object.entries({
			Restaurant: "Time zone",
			Messages: "Preview",
			"Guest page": "https://wait.example.com/r/porch",
			Staff: "The only manager",
			Subscription: "Restore",
			Appearance: "Text size",
			Training: "Open the guide",
			Account: "Lost a tablet?",
		})) {
			await tap(section);
			await settle();
			expectText(sign);
			if (device === "phone") await tap("All settings");
		}
	});
});
