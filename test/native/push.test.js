import * as Notifications from "expo-notifications";
import { devicePush } from "../../services/pushService";

jest.mock("expo-notifications", () => ({
	AndroidImportance: {},
	setNotificationHandler: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	getPermissionsAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(async ({ content }) => content.title),
	dismissAllNotificationsAsync: jest.fn(),
	addNotificationResponseReceivedListener: jest.fn(),
}));

test.each([false, true])(
	"with permission %s, Push gives a token and notifies only then",
	async (granted) => {
		Notifications.scheduleNotificationAsync.mockClear();
		for (const ask of [Notifications.requestPermissionsAsync, Notifications.getPermissionsAsync])
			ask.mockResolvedValue({ granted });
		expect(await devicePush.register()).toEqual(granted ? expect.any(String) : null);
		await devicePush.notify("device", "Sam is on the way", "omw");
		expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject(
			granted ? [[{ content: { title: "Sam is on the way", body: "omw" } }]] : [],
		);
	},
);

test("a tapped notification opens what it is about, until the restaurant is closed", async () => {
	Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
	const [[respond]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
	const tap = (identifier) => respond({ notification: { request: { identifier } } });
	const opened = [];
	for (const name of ["Sam", "Priya"])
		await devicePush.notify("device", name, "omw", () => opened.push(name));
	tap("Sam");
	await devicePush.clear();
	tap("Priya");
	expect(opened).toEqual(["Sam"]);
});
