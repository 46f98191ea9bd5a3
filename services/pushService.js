import * as Notifications from "expo-notifications";
import { newId } from "./ids.js";

const CHANNEL = "guests";

Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
});

const whenTapped = new Map();

Notifications.addNotificationResponseReceivedListener(({ notification }) =>
	whenTapped.get(notification.request.identifier)?.(),
);

/** Push on the device's own notifications, raised from the live connection. */
export const devicePush = {
	async register() {
		// Android asks for permission only once there is a channel.
		await Notifications.setNotificationChannelAsync(CHANNEL, {
			name: "Guests' replies",
			importance: Notifications.AndroidImportance.HIGH,
		});
		const { granted } = await Notifications.requestPermissionsAsync();
		return granted ? `local:${newId()}` : null;
	},

	clear() {
		whenTapped.clear();
		return Notifications.dismissAllNotificationsAsync();
	},

	async notify(_deviceId, title, body, onTap) {
		const { granted } = await Notifications.getPermissionsAsync();
		if (!granted) return;
		const id = await Notifications.scheduleNotificationAsync({
			content: { title, body, sound: true },
			trigger: { channelId: CHANNEL },
		});
		whenTapped.set(id, onTap);
	},
};
