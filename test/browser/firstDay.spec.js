import { expect, test } from "../support/browser.js";
import { fingersOn } from "../support/fingers.js";
import { codeFor, openRestaurant, SAM_PHONE } from "../support/staff.js";

const EMAIL = "owner@example.com";
const storedOn = (app) => app.page.evaluate(() => JSON.stringify({ ...localStorage }));

test("a new restaurant seats its first party while a second tablet follows", async ({
	server,
	open,
}) => {
	const readCode = () => codeFor(server, EMAIL);
	const stand = await open();
	await stand.signIn(EMAIL, readCode);
	await stand.fill("Restaurant name", "The Front Porch");
	await stand.fill("Seating capacity", "80");
	for (const button of ["Create restaurant", "Skip", "Not now"]) await stand.tap(button);

	const bar = await open(undefined, { preferences: { trainingDone: true } });
	await bar.signIn(EMAIL, readCode);

	for (const button of ["Draw your floor", "Add the first table", "Done"]) await stand.tap(button);
	await expect(bar.table("T1")).toBeVisible();
	await stand.addParty("Sam", { size: 3, phone: SAM_PHONE });
	await stand.tap("Notify Sam");
	await expect(bar.group("Sam")).toContainText("Notified");
	await server.sms.reply(SAM_PHONE, "omw");
	await expect(stand.group("Sam")).toContainText("Confirmed");
	await stand.seat("Sam", "T1");
	for (const app of [stand, bar]) await expect(app.text("3/80 seated")).toBeVisible();
});

test("sign-in says what went wrong, and offers a retry and a new code", async ({
	server,
	open,
}) => {
	const app = await open();
	await app.fill("Email", EMAIL);
	await app.page.context().setOffline(true);
	await app.tap("Email me a code");
	await expect(app.text("can't be reached")).toBeVisible();
	await app.page.context().setOffline(false);
	await app.tap("Try again");
	await app.tap("Resend code");
	await app.text("A new code is on its way").waitFor();
	await app.fill("Six-digit code", codeFor(server, EMAIL) === "000000" ? "000001" : "000000");
	await app.tap("Sign in");
	await expect(app.text("That code is wrong or has expired")).toBeVisible();
});

test("training turns by swipe and by button, is remembered, and reopens from Settings", async ({
	manager,
	open,
}) => {
	const app = await open(manager, { preferences: { trainingDone: false } });
	await expect(app.text("Build your floor map")).toBeInViewport();
	for (const [button, step] of [
		["Next", 2],
		["Back", 1],
		["Next", 2],
		["Next", 3],
		["Next", 4],
		["Next", 5],
	]) {
		await app.tap(button);
		await expect(app.text(`Step ${step} of 5`)).toBeVisible();
	}
	await app.tap("Finish");
	await expect(app.text("Know when guests reply")).toBeVisible();

	await app.page.reload();
	await app.goTo("Settings");
	for (const button of ["Training", "Open the guide"]) await app.tap(button);
	await expect(app.page.getByRole("heading", { name: "Build your floor map" })).toBeInViewport();
	await (await fingersOn(app.page)).drag({ x: 1000, y: 400 }, { x: 250, y: 400 });
	await expect(app.text("Step 2 of 5")).toBeVisible();
});

test("an invited host signs in, sees only a host's tools, and is cut off when removed", async ({
	server,
	manager,
	open,
}) => {
	await manager.startShift("Ana", [await manager.addTable("T1")]);
	const office = await open(manager);
	await office.goTo("Settings");
	await office.tap("Staff");
	await office.fill("Email", " Host@Example.com");
	await office.tap("Add to staff");
	await office.text("Hasn't signed in yet").waitFor();

	const stand = await open(undefined, { preferences: { trainingDone: true } });
	await stand.signIn("host@example.com", () => codeFor(server, "host@example.com"));
	await expect(stand.button("Set up my own restaurant")).toBeVisible();
	await stand.tap("The Front Porch Host");
	await stand.addParty("Sam", { phone: SAM_PHONE });
	await expect(stand.button("Edit map")).toBeHidden();
	await expect(stand.page.getByRole("tab", { name: "Analytics" })).toBeHidden();
	await stand.goTo("Servers");
	await expect(stand.group("Ana")).toBeVisible();
	await expect(stand.button(/server|Ana$/).filter({ hasNotText: "T1" })).toHaveCount(0);
	await stand.goTo("Settings");
	await expect(stand.page.getByRole("navigation").getByRole("button")).toHaveText([
		/Appearance/,
		/Training/,
		/Account/,
	]);

	await office.tap("Remove host@example.com");
	await office.sheet.tap("Remove");
	await expect(stand.text("Set up your restaurant")).toBeVisible();
	expect(await storedOn(stand)).not.toContain("555");
});

test("signing out warns of unsynced work, then clears the device", async ({ manager, open }) => {
	const app = await open(manager);
	await app.text("No one waiting").waitFor();
	await app.page.context().setOffline(true);
	await app.addParty("Zebediah");
	await app.goTo("Settings");
	for (const button of ["Account", "Sign out"]) await app.tap(button);
	await expect(app.sheet.text("1 change has not reached the server")).toBeVisible();
	await app.sheet.tap("Sign out anyway");
	await expect(app.field("Email")).toBeVisible();
	await expect.poll(() => storedOn(app)).not.toContain("porchlight:restaurant");
});

test("an ended sign-in keeps the queue for the next one", async ({ server, manager, open }) => {
	const app = await open(manager);
	await app.text("No one waiting").waitFor();
	await app.page.context().setOffline(true);
	await app.addParty("Sam");
	await manager.account.post("/auth/sign-out");
	await app.page.context().setOffline(false);
	await expect(app.text("Your sign-in has ended")).toBeVisible();
	await Promise.all([
		app.page.waitForResponse((response) => response.url().endsWith("/parties") && response.ok()),
		app.signIn(manager.email, () => codeFor(server, manager.email)),
	]);
	await expect(app.group("Sam")).toBeVisible();
});

test("someone with two restaurants switches between them", async ({ server, manager, open }) => {
	await (await openRestaurant(server, { name: "The Back Porch" }, manager)).addParty("Priya");
	const app = await open(manager);
	await app.goTo("Settings");
	for (const button of ["Account", "Switch restaurant", "The Back Porch Manager"])
		await app.tap(button);
	await expect(app.group("Priya")).toBeVisible();
});
