import { countOf } from "@porchlight/domain/text.js";
import { useNavigation } from "@react-navigation/native";
import { ROLE_NAMES } from "../../constants/statuses.js";
import { useAccountActions } from "../../hooks/useAccount.js";
import { useDeviceActions } from "../../hooks/useDevice.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { useSessionStore } from "../../stores/useSessionStore.js";
import { showError, showToast } from "../../stores/useToastStore.js";
import { confirmSignOut } from "../account/confirmSignOut.js";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import { askToConfirm } from "../ui/ConfirmSheet.jsx";
import Stack from "../ui/Stack.jsx";

const NOTIFICATIONS_ON = { title: "Notifications are on" };
const NOTIFICATIONS_OFF = {
	tone: "amber",
	title: "This device isn't allowing notifications",
	body: "Allow them in its settings. Replies still show in Porchlight.",
};

export default function AccountSection() {
	const navigation = useNavigation();
	const email = useSessionStore((session) => session.email);
	const position = useRestaurant(
		({ role, restaurant }) => `${ROLE_NAMES[role]} at ${restaurant.name}`,
	);
	const { signOut, signOutOthers } = useAccountActions();
	const { turnOnNotifications } = useDeviceActions();

	const turnOn = () =>
		turnOnNotifications().then(
			(on) => showToast(on ? NOTIFICATIONS_ON : NOTIFICATIONS_OFF),
			showError,
		);

	const confirmSignOutOthers = () =>
		askToConfirm({
			title: "Sign out other devices?",
			body: `Every other device that is signed in as ${email} will need a new code.`,
			confirmLabel: "Sign them out",
			destructive: true,
			onConfirm: () =>
				signOutOthers().then(
					({ signedOut }) => showToast({ title: `${countOf(signedOut, "device")} signed out` }),
					showError,
				),
		});

	return (
		<>
			<Card icon="person-circle-outline" title={email} subtitle={position}>
				<Stack row wrap>
					<Button
						grow
						icon="swap-horizontal"
						label="Switch restaurant"
						onPress={() => navigation.navigate("Restaurants")}
					/>
					<Button
						grow
						tone="red"
						icon="log-out-outline"
						label="Sign out"
						onPress={() => confirmSignOut(signOut)}
					/>
				</Stack>
			</Card>
			<Card
				icon="notifications-outline"
				title="Notifications"
				subtitle="Hear when a guest replies or joins, while Porchlight is running."
			>
				<Button label="Turn on notifications" onPress={turnOn} />
			</Card>
			<Card
				icon="shield-checkmark-outline"
				title="Lost a tablet?"
				subtitle="Sign out everywhere but here."
			>
				<Button label="Sign out other devices" onPress={confirmSignOutOthers} />
			</Card>
		</>
	);
}
