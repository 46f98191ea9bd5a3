import { DAY } from "@porchlight/domain/time.js";
import { issueLicense } from "../../server/billing/licenses.js";
import { expect, test } from "../support/browser.js";
import { centerOf, fingersOn, offset } from "../support/fingers.js";
import { SAM_PHONE } from "../support/staff.js";
import { setMonthlyUsage } from "../support/usage.js";
import { recordVisit } from "../support/visits.js";

async function openSettings(open, manager, section) {
	const app = await open(manager);
	await app.goTo("Settings");
	await app.tap(section);
	return app;
}

test("a manager adds a server, starts a later shift, taps out a section and ends it", async ({
	manager,
	open,
}) => {
	const [first, second] = [await manager.addTable("T1"), await manager.addTable("T2")];
	await manager.startShift("Ben", [first, second]);
	const { sheet, ...app } = await open(manager);
	await app.goTo("Servers");
	await app.tap("Add server");
	await sheet.fill("Name", "Ana");
	await sheet.tap("Add server");
	await app.tap("Start a shift for Ana");
	for (const button of ["+1 h", "Start shift"]) await sheet.tap(button);
	await app.table("T2").tap();
	await expect(app.group("Ana")).toContainText(/Starts at.*T2/);
	await expect
		.poll(manager.snapshot)
		.toMatchObject({ shifts: [{ tableIds: [first] }, { tableIds: [second] }] });

	await app.tap("Edit the shift of Ben");
	for (const button of ["End shift", "End shift"]) await sheet.tap(button);
	await expect(app.text("Ended today")).toBeVisible();
	await expect(app.text("1 unassigned")).toBeVisible();
});

test("dragging a shift reorders the rotation", async ({ manager, open }) => {
	await manager.startShift("Ana", [await manager.addTable("T1")]);
	const ben = await manager.startShift("Ben", [await manager.addTable("T2")]);
	const app = await open(manager);
	await app.goTo("Servers");
	const from = await centerOf(app.button("Drag to reorder Ana"));
	await (await fingersOn(app.page)).drag(from, offset(from, 0, 170), 25);
	await expect(app.group("Ben")).toContainText("Next up");
	await expect.poll(() => manager.shift(ben)).toMatchObject({ rotationOrder: 0 });
});

test("a chart gives its values on a tap, and Analytics says so when it is offline", async ({
	server,
	manager,
	open,
}) => {
	await recordVisit(manager, {
		tableId: await manager.addTable("T1"),
		addedAt: server.clock.ago(DAY),
		wait: 17,
	});
	const app = await open(manager);
	await app.goTo("Analytics");
	const chart = app.group("Wait by hour");
	const { x, y } = await centerOf(chart.locator("svg").first());
	await app.page.touchscreen.tap(x, y);
	await expect(chart.getByRole("status")).toContainText(/Average 17 min.*Median 17 min/);
	await app.page.context().setOffline(true);
	await app.radio("90 days").tap();
	await expect(app.text("Couldn't load Analytics")).toBeVisible();
});

test("the profile saves only what changed, and keeps what is typed across sections", async ({
	manager,
	open,
}) => {
	const app = await openSettings(open, manager, "Restaurant");
	await app.fill("Restaurant name", "The Side Porch");
	await app.tap("Time zone: America/New York");
	await app.fill("Search by city", "los angeles");
	await app.tap("America/Los Angeles");
	for (const section of ["Appearance", "Restaurant"]) await app.tap(section);
	await manager.patch("/", { capacity: 95 });
	await expect(app.field("Seating capacity")).toHaveValue("95");
	await app.tap("Save changes");
	await expect.poll(manager.snapshot).toMatchObject({
		restaurant: { name: "The Side Porch", timeZone: "America/Los_Angeles", capacity: 95 },
	});
	await expect(app.button("Save changes")).toBeDisabled();
});

test("a template is previewed, refused with an unknown placeholder, and then used", async ({
	server,
	manager,
	open,
}) => {
	const app = await openSettings(open, manager, "Messages");
	const card = app.group("Table ready");
	await app.fill("Table ready text", "Come to {table}");
	await app.tap("Save changes");
	await expect(card.getByRole("alert")).toContainText("{table} isn't a placeholder");
	await app.fill("Table ready text", "");
	await app.page.keyboard.type("Come on in, ");
	await card.getByRole("button", { name: "{name}" }).tap();
	await expect(card).toContainText(/Come on in, Sam.*15 characters, sent as 1 text/);
	await app.tap("Save changes");

	await manager.addParty("Priya", { phone: SAM_PHONE });
	await app.goTo("Waitlist");
	await app.tap("Notify Priya");
	await expect.poll(() => server.sms.textsTo(SAM_PHONE)[1]).toBe("Come on in, Priya");
});

test("upgrading days later does not add the guests who were turned away", async ({
	server,
	manager,
	open,
}) => {
	await setMonthlyUsage(server.services, manager.restaurant.id, 100);
	const { sheet, ...app } = await open(manager);
	await app.addParty("Sam", { phone: SAM_PHONE });
	await sheet.tap("Not now");
	server.clock.advance(3 * DAY);
	await app.goTo("Settings");
	for (const button of ["Subscription", "Upgrade"]) await app.tap(button);
	await sheet.fill("License key", await issueLicense(server.services.db, 1));
	await sheet.tap("Activate");
	await expect(app.text("You're on Unlimited")).toBeVisible();
	await expect(app.button("1 change to review")).toBeVisible();
});

test("the theme and text size are kept for the device", async ({ manager, open }) => {
	const app = await openSettings(open, manager, "Appearance");
	for (const choice of ["Light", "Largest"]) await app.radio(choice).tap();
	await app.page.reload();
	await expect(app.text("No one waiting")).toHaveCSS("color", "rgb(21, 25, 35)");
	await expect(app.text("No one waiting")).toHaveCSS("font-size", "25px");
});

test("a host whose offline party is number 101 is told to ask a manager, and it is kept", async ({
	server,
	manager,
	open,
}) => {
	const { sheet, ...app } = await open(await manager.hire("host"));
	await app.page.route("**/parties", (route) => route.abort());
	await app.addParty("Sam", { size: 3 });
	await app.tap("Notify Sam");
	await setMonthlyUsage(server.services, manager.restaurant.id, 100);
	await app.page.unroute("**/parties");
	await expect(sheet.text("Ask a manager to upgrade.")).toBeVisible();
	await expect(sheet.button("Upgrade")).toBeHidden();
	await sheet.tap("Not now");

	await setMonthlyUsage(server.services, manager.restaurant.id, 5);
	await app.text("5/100").waitFor();
	await app.tap("1 change to review");
	await expect(sheet.group("Add Sam, party of 3")).toContainText("Then: Notify Sam");
	await sheet.tap("Retry");
	await expect
		.poll(manager.snapshot)
		.toMatchObject({ parties: [{ name: "Sam", status: "notified" }] });
});
