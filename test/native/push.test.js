import * as Notifications from "expo-notifications";
import { devicePush } from "../../services/pushService";

jest.mock("expo-notifications", () => ({
	AndroidImportance: {},
	setNotificationHandler: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	getPermissionsAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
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
