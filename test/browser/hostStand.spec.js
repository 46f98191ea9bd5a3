import { MINUTE } from "@porchlight/domain/time.js";
import { expect, test } from "../support/browser.js";
import { PHONE } from "../support/chromium.js";
import { centerOf } from "../support/fingers.js";
import { gate } from "../support/gate.js";
import { SAM_PHONE } from "../support/staff.js";
import { recordVisit } from "../support/visits.js";

test("the everyday jobs take few taps", async ({ manager, open }) => {
	for (const label of ["T1", "T2"]) await manager.addTable(label);
	const app = await open(manager);
	const tapsFor = await app.tapCounter();
	expect(await tapsFor(() => app.addParty("Sam", { size: 3, phone: SAM_PHONE }))).toBe(3);
	expect(await tapsFor(() => app.tap("Notify Sam"))).toBe(1);
	expect(await tapsFor(() => app.seat("Sam", "T1"))).toBe(2);
	expect(await tapsFor(() => app.changeTable("T2", "Seat 4 guests"))).toBe(2);
	await expect.poll(manager.snapshot).toMatchObject({
		tables: [{ guestCount: 3 }, { guestCount: 4 }],
		parties: [{ notifiedAt: expect.any(String) }],
	});
});

test("a phone is one number however it is typed or pasted, and a foreign one stays foreign", async ({
	manager,
	open,
}) => {
	const app = await open(manager);
	const typings = [
		"(202) 555-0143",
		"202.555.0143",
		"1 202 555 0143",
		"+1 202 555 0143",
		"+44 20 7946 0958",
	];
	for (const typed of typings) {
		for (const how of ["pressSequentially", "fill"]) {
			await app.tap("Add party");
			await app.page.keyboard.type("Sam");
			await app.sheet.field("Phone")[how](typed);
			await app.sheet.field("Phone").press("Enter");
		}
	}
	await expect
		.poll(async () => (await manager.snapshot()).parties.map(({ phone }) => phone))
		.toEqual([...Array(8).fill(SAM_PHONE), "+442079460958", "+442079460958"]);
});

test("errors stand beside their fields, and nothing typed is lost without a question", async ({
	manager,
	open,
}) => {
	await manager.addParty("Priya", { phone: SAM_PHONE });
	const { sheet, ...app } = await open(manager);
	await app.addParty("", { phone: "555-0143" });
	await expect(sheet.frame.getByRole("alert")).toHaveText([
		"Enter a name.",
		/Include the area code/,
	]);
	await sheet.fill("Phone", "2025550143");
	await expect(sheet.text("Priya is already on the list with this number.")).toBeVisible();
	await app.page.keyboard.press("Escape");
	await sheet.tap("Keep");
	await expect(sheet.field("Phone")).toHaveValue("(202) 555-0143");
});

test("a double tap adds one party and sends one ready text", async ({ manager, open }) => {
	const app = await open(manager);
	await app.tap("Add party");
	await app.sheet.fill("Name", "Sam");
	await app.sheet.fill("Phone", SAM_PHONE);
	for (const name of ["Add to list", "Notify Sam"]) await app.button(name).dblclick();
	await app.addParty("Priya");
	await expect
		.poll(manager.snapshot)
		.toMatchObject({ parties: [{ name: "Sam" }, { name: "Priya" }], messages: [{}, {}] });
});

test("the second half of a double tap does not land on the row that moved up", async ({
	manager,
	open,
}) => {
	for (const name of ["Priya", "Sam"])
		await manager.seat(await manager.addParty(name), await manager.addTable(name));
	const app = await open(manager);
	await app.radio("Done").tap();
	await app.page.clock.setFixedTime(Date.now());
	await app.button("Restore Sam").dblclick();
	await expect(app.radio("Waiting 1")).toBeVisible();
});

test("the quote follows the size until the host changes it", async ({ server, manager, open }) => {
	await recordVisit(manager, {
		tableId: await manager.addTable("T1"),
		addedAt: server.clock.ago(40 * MINUTE),
		wait: 30,
	});
	await manager.addParty("Ahead", { size: 3 });
	const { sheet, ...app } = await open(manager);
	await app.tap("Add party");
	await expect(sheet.field("Quote (min)")).toHaveValue("35");
	await sheet.radio("4").tap();
	await expect(sheet.field("Quote (min)")).toHaveValue("30");
	await sheet.tap("Quote (min): less");
	await sheet.radio("2").tap();
	await expect(sheet.field("Quote (min)")).toHaveValue("25");
});

test("timers tick by themselves, and a row shows when it is past its quote", async ({
	manager,
	open,
}) => {
	await manager.addParty("Sam", { quotedMin: 10 });
	const app = await open(manager);
	await expect(app.group("Sam")).toContainText("0 min");
	await app.page.context().setOffline(true);
	await app.text("Offline").waitFor();
	await app.page.clock.setSystemTime(Date.now() + 12 * MINUTE);
	await expect(app.group("Sam")).toContainText("12 min, past quote");
});

test("seat mode suggests a table, asks before a squeeze, and can be undone and moved", async ({
	manager,
	open,
}) => {
	await manager.patch("/", { capacity: 4 });
	await manager.addTable("T1");
	await manager.startShift("Ana", [
		await manager.addTable("T2", { seats: 8 }),
		await manager.addTable("T3", { seats: 6 }),
	]);
	await manager.addParty("Sam", { size: 5 });
	const app = await open(manager);
	await app.tap("Seat Sam");
	await expect(app.text("Next up: Ana ★ T3")).toBeVisible();
	const topsThatAre = async (emphasis) =>
		(await app.page.getByTestId(emphasis).locator("path").last().getAttribute("d")).match(/Z/g)
			.length;
	expect([await topsThatAre("forward"), await topsThatAre("dimmed")]).toEqual([2, 1]);
	await app.table("T1").tap();
	await expect(app.sheet.frame).toContainText(/T1 has 4 seats.*over your capacity of 4/);
	await app.sheet.tap("Seat anyway");
	await app.changeTable("T1", "Move to another table");
	await app.table("T3").tap();
	await expect(app.table("T3")).toContainText("Sam");
	await app.tap("Undo");
	await expect(app.table("T1")).toContainText("Sam");

	await app.radio("Done").tap();
	await app.tap("Restore Sam");
	await expect(app.text("0/4 seated")).toBeVisible();
	await expect
		.poll(manager.snapshot)
		.toMatchObject({ parties: [{ status: "waiting" }], shifts: [{ guestsSeated: 0 }] });
});

test("a party is found by phone digits, removed, and brought back", async ({ manager, open }) => {
	await manager.addParty("Sam", { phone: SAM_PHONE });
	await manager.addParty("Priya");
	const app = await open(manager);
	await app.fill("Find by name or phone", "0143");
	await expect(app.group("Priya")).toBeHidden();
	await app.tap("Remove Sam");
	await app.sheet.tap(/^No-show/);
	await expect(app.text("No match")).toBeVisible();
	await app.tap("Undo");
	await expect(app.group("Sam")).toContainText("Waiting");
});

test("on a phone, Seat goes to the floor and comes back", async ({ manager, open }) => {
	await manager.addParty("Sam");
	const app = await open(manager, PHONE);
	await app.tap("Seat Sam");
	await app.sheet.tap("Draw your floor");
	for (const button of ["Add the first table", "Done"]) await app.tap(button);
	await app.seat("Sam", "T1");
	await expect(app.text("No one waiting")).toBeVisible();
	await expect(app.text("2/80 seated")).toBeVisible();
});

test("the floor follows the window as it turns, and a table opens from the keyboard", async ({
	manager,
	open,
}) => {
	await manager.addTable("T1");
	await manager.addTable("T2", { x: 1800, y: 900 });
	const app = await open(manager);
	await centerOf(app.table("T2"));
	await app.page.setViewportSize({ width: 820, height: 1180 });
	for (const label of ["T1", "T2"]) await expect(app.table(label)).toBeInViewport({ ratio: 0.99 });
	await app.table("T2").press("Enter");
	await expect(app.sheet.text("Open · 4 seats")).toBeVisible();
});

test("a slow call shows cached data with a spinner", async ({ manager, open }) => {
	await manager.addParty("Sam");
	const app = await open(manager);
	await expect
		.poll(() => app.page.evaluate(() => JSON.stringify({ ...localStorage })))
		.toContain("Sam");
	const slow = gate();
	await app.page.route("**/snapshot", (route) => slow.pass().then(() => route.continue()));
	await app.page.reload();
	const spinner = app.page.getByRole("progressbar", { name: "Syncing" });
	await expect(spinner).toBeVisible();
	await expect(app.group("Sam")).toBeVisible();
	slow.open();
	await expect(spinner).toBeHidden();
});

test("walk-ins can be seated from an earlier time, typed and ended with Return", async ({
	manager,
	open,
}) => {
	await manager.addTable("T1");
	const { sheet, ...app } = await open(manager);
	await app.table("T1").tap();
	await sheet.fill("Minutes since they sat down", "25");
	await app.page.keyboard.press("Enter");
	await expect(sheet.field("Minutes since they sat down")).not.toBeFocused();
	await sheet.tap("Seat 3 guests");
	await expect(app.table("T1")).toContainText("25 min");
});

test("a size chosen with one tap is not lost without a question", async ({ manager, open }) => {
	await manager.addParty("Sam");
	const { sheet, ...app } = await open(manager);
	await app.tap("Edit Sam");
	await sheet.radio("6").tap();
	await sheet.tap("Close");
	await expect(sheet.button("Discard")).toBeVisible();
});

test("the whole list is back once a party that was looked up has been seated", async ({
	manager,
	open,
}) => {
	await manager.addTable("T1");
	for (const name of ["Priya", "Sam"]) await manager.addParty(name);
	const app = await open(manager);
	await app.fill("Find by name or phone", "sam");
	await expect(app.group("Priya")).toBeHidden();
	await app.seat("Sam", "T1");
	await expect(app.group("Priya")).toBeVisible();
});
