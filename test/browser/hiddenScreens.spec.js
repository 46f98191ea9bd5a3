import { expect, test } from "../support/browser.js";
import { PHONE, TABLET } from "../support/chromium.js";

// A screen that is out of sight stays mounted, on the data that it last showed.

for (const [kind, device] of Object.entries({ tablet: TABLET, phone: PHONE })) {
	test(`a party that came after a look at the other tabs can be seated and moved, on a ${kind}`, async ({
		manager,
		open,
	}) => {
		for (const label of ["T1", "T2"]) await manager.addTable(label);
		const app = await open(manager, device);
		for (const tab of ["Floor", "Servers"]) {
			await app.goTo(tab);
			await app.table("T1").waitFor();
		}
		await app.goTo("Waitlist");
		await app.addParty("Sam");
		await app.seat("Sam", "T1");
		await expect(app.text("2/80 seated")).toBeVisible();

		await app.goTo("Floor");
		await manager.seat(await manager.addParty("Priya"), await manager.addTable("T3"));
		await expect(app.table("T3")).toContainText("Priya");
		await app.changeTable("T3", "Move to another table");
		await app.table("T2").tap();
		await expect(app.table("T2")).toContainText("Priya");
	});
}

test("seat mode ends for good when another tablet seats the party", async ({ manager, open }) => {
	const [sam, table] = [await manager.addParty("Sam"), await manager.addTable("T1")];
	const app = await open(manager);
	await app.tap("Seat Sam");
	await manager.seat(sam, table);
	await expect(app.text("2/80 seated")).toBeVisible();
	await manager.post(`/parties/${sam}/restore`);
	await expect(app.text("0/80 seated")).toBeVisible();
});

test("a list, a room and a tab each come back with what changed meanwhile", async ({
	manager,
	open,
}) => {
	const [sam, table] = [await manager.addParty("Sam"), await manager.addTable("T1")];
	await manager.addTable("P1", { roomId: await manager.addRoom("Patio") });
	const app = await open(manager);
	await app.goTo("Floor");
	await app.goTo("Waitlist");
	await app.goTo("Patio");
	await expect(app.table("T1")).toBeHidden();
	await manager.seat(sam, table);
	await expect(app.text("No one waiting")).toBeVisible();

	// Read at once, since a hidden screen also catches up by itself after a while.
	await app.radio("Done").tap();
	expect(await app.button("Restore Sam").count()).toBe(1);
	for (const tab of ["Dining room", "Floor"]) {
		await app.goTo(tab);
		expect(await app.table("T1").textContent()).toContain("Sam");
	}
});

test("the list keeps its place through a look at Done and at the editor", async ({
	manager,
	open,
}) => {
	await manager.addTable("T1");
	for (let place = 1; place <= 9; place += 1) await manager.addParty(`Party ${place}`);
	const app = await open(manager);
	await app.group("Party 9").scrollIntoViewIfNeeded();
	for (const list of ["Done", "Waiting 9"]) await app.radio(list).tap();
	for (const button of ["Edit map", "Done"]) await app.tap(button);
	await expect(app.group("Party 9")).toBeInViewport();
});

test("the keyboard cannot reach the list under the editor, however often it is opened", async ({
	manager,
	open,
}) => {
	await manager.addTable("T1");
	await manager.addParty("Sam");
	const app = await open(manager);
	const notify = await app.button("Notify Sam").elementHandle();
	const takesFocus = () =>
		notify.evaluate((button) => button.focus() ?? document.activeElement === button);
	expect(await takesFocus()).toBe(true);
	for (const button of ["Edit map", "Done", "Edit map"]) await app.tap(button);
	await expect.poll(takesFocus).toBe(false);
});

for (const [place, enter, sign, afterwards] of [
	["Analytics", (app) => app.goTo("Analytics"), "7 days", "No one waiting"],
	["the editor", (app) => app.tap("Edit map"), "Floor map", "No one waiting"],
	[
		"a section",
		(app) => app.goTo("Servers").then(() => app.tap("Assign tables to Ana")),
		"give them to Ana",
		"fewest guests",
	],
]) {
	test(`a manager who is made a host while in ${place} gets a host's screen`, async ({
		manager,
		open,
	}) => {
		await manager.startShift("Ana", [await manager.addTable("T1")]);
		const deputy = await manager.hire("manager");
		const { id } = (await manager.get("/members")).find(({ email }) => email === deputy.email);
		const app = await open(deputy);
		await enter(app);
		await app.text(sign).waitFor();
		await manager.patch(`/members/${id}`, { role: "host" });
		await expect(app.text(sign)).toBeHidden();
		expect(await app.text(afterwards).isVisible()).toBe(true);
	});
}
