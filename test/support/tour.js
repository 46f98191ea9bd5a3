import { expect } from "@playwright/test";
import { freshenDemo } from "../../dev/demo/freshenDemo.js";
import { DEMO_LOGINS } from "../../dev/logins.js";
import { driving } from "./app.js";
import { codeFor, signIn, workingAt } from "./staff.js";
import { setMonthlyUsage } from "./usage.js";

export async function demoManager(server) {
	return workingAt(
		server,
		await freshenDemo(server.services),
		await signIn(server, DEMO_LOGINS.manager),
	);
}

const isPhone = ({ page }) => page.viewportSize().width < 600;

function sheetVisitor(app, stop) {
	return async (name, opener) => {
		await opener.tap();
		await app.sheet.frame.waitFor();
		await stop(name, app);
		await app.sheet.tap("Close");
	};
}

async function firstDay({ server, open, stop }) {
	const app = await open();
	await app.fill("Email", "owner@example.com");
	await stop("sign-in", app);
	await app.tap("Email me a code");
	await app.fill("Six-digit code", "12");
	await app.tap("Sign in");
	await stop("code", app);
	await app.fill("Six-digit code", codeFor(server, "owner@example.com"));
	await app.tap("Sign in");
	await app.fill("Restaurant name", "The Front Porch");
	await stop("setup", app);
	await app.tap("Create restaurant");
	for (const step of [1, 2, 3, 4, 5]) {
		await app.text(`Step ${step} of 5`).waitFor();
		await expect(app.page.getByRole("heading", { level: 2 })).toBeInViewport({ ratio: 1 });
		await app.page.getByRole("heading", { level: 2 }).tap({ trial: true });
		await stop(`training-${step}`, app);
		await app.tap(step < 5 ? "Next" : "Finish");
	}
	await stop("notifications", app);
	await app.tap("Not now");
	for (const [tab, sign] of [
		["Waitlist", "No one waiting"],
		["Servers", "No one is on shift"],
		["Analytics", "Not enough history yet."],
		["Floor", "No tables yet"],
	]) {
		await app.goTo(tab);
		await app.text(sign).waitFor();
		await stop(`empty-${tab.toLowerCase()}`, app);
	}
	await app.tap("Draw your floor");
	await app.button("Add the first table").waitFor();
	await stop("empty-editor", app);
}

async function hostStand({ server, manager, open, stop }) {
	const app = await open(manager);
	const visitSheet = sheetVisitor(app, stop);
	await app.group("Priya").waitFor();
	await stop("waitlist", app);
	await visitSheet("add-party", app.button("Add party"));
	await visitSheet("conversation", app.button(/^Message Priya/));
	await visitSheet("remove", app.button("Remove Priya"));
	await app.tap("Seat Priya");
	await stop("seat-mode", app);
	await visitSheet("too-small", app.table("T6"));
	await app.table("T3").tap();
	await app.radio("Done").tap();
	await stop("done", app);
	await app.tap("Hide this message");

	await app.goTo("Floor");
	await visitSheet("open-table", app.table("T8"));
	await visitSheet("seated-table", app.table("T10"));
	await stop("floor", app);
	await app.tap("Sections");
	await stop("sections", app);

	await app.goTo("Waitlist");
	await setMonthlyUsage(server.services, manager.restaurant.id, 100);
	await app.text("100/100").waitFor();
	await app.addParty("Sam");
	await stop("upgrade", app);
	// It stands where the last button did, so a tap this soon would be taken for half of a double tap.
	await app.sheet.button("Upgrade").press("Enter");
	await visitSheet("license-key", app.sheet.field("License key"));
	await app.page.context().setOffline(true);
	await app.radio(/^Waiting/).tap();
	await app.tap("Notify Lindqvist");
	await app.text("Offline — texts queued").waitFor();
	await stop("offline", app);
	await visitSheet("review", app.button("1 change to review"));
}

async function backOffice({ manager, open, stop }) {
	const app = await open(manager);
	const visitSheet = sheetVisitor(app, stop);
	await app.goTo("Floor");
	await app.tap("Edit map");
	await visitSheet("add-row", app.button("Add row"));
	await visitSheet("add-room", app.button("Add room"));
	await stop("editor-room", app);
	await app.table("T10").tap();
	await stop("editor", app);
	await app.tap("Select several");
	for (const label of ["T8", "T11"]) await app.table(label).tap();
	await stop("editor-several", app);
	await app.tap("Done");

	await app.goTo("Servers");
	await stop("servers", app);
	await visitSheet("shift", app.button("Edit the shift of Ana Ruiz"));
	await visitSheet("start-shift", app.button("Start a shift for Finn Walsh"));
	await visitSheet("server", app.button("Rename or retire Finn Walsh"));

	await app.goTo("Analytics");
	await Promise.all([app.page.waitForResponse(/days=30/), app.radio("30 days").tap()]);
	await app.page.getByRole("progressbar").first().waitFor({ state: "hidden" });
	await stop("analytics", app);
	await app.group("Guests by server").scrollIntoViewIfNeeded();
	await stop("analytics-end", app);

	await app.goTo("Settings");
	if (isPhone(app)) await stop("settings", app);
	for (const section of [
		"Restaurant",
		"Messages",
		"Guest page",
		"Staff",
		"Subscription",
		"Appearance",
		"Training",
		"Account",
	]) {
		await app.tap(section);
		await app.page.getByRole("progressbar").first().waitFor({ state: "hidden" });
		await stop(`settings-${section.toLowerCase().replace(" ", "-")}`, app);
		if (isPhone(app) && section !== "Account") await app.tap("All settings");
	}
	await app.tap("Switch restaurant");
	await app.button("Set up my own restaurant").waitFor();
	await stop("restaurants", app);
}

async function guestPages({ server, manager, newDevice, stop }) {
	const guest = driving(await newDevice());
	await guest.page.goto(`${server.url}/r/${manager.restaurant.publicSlug}`);
	await stop("guest", guest);
	await guest.fill("Your name", "Sam");
	await guest.fill("Mobile phone", "202 555 0143");
	await guest.tap("Text me a code");
	await guest.field("Six-digit code").waitFor();
	await stop("guest-code", guest);
	const { parties } = await manager.snapshot();
	for (const status of ["waiting", "notified"]) {
		await guest.page.goto(
			`${server.url}/p/${parties.find((party) => party.status === status).linkToken}`,
		);
		await stop(`guest-${status}`, guest);
	}
	await guest.tap("Leave the list");
	await stop("guest-leave", guest);
	await guest.page.goto(`${server.url}/r/${manager.restaurant.publicSlug}/sign`);
	await stop("door-sign", guest);
	await guest.page.goto(`${server.url}/p/expired`);
	await stop("guest-expired", guest);
}

/** Between them these walk through every screen and sheet, calling `stop(name, app)` at each. */
export const TOURS = { firstDay, hostStand, backOffice, guestPages };
