import { useState } from "react";
import { useDeviceActions } from "../../hooks/useDevice.js";
import { showError } from "../../stores/useToastStore.js";
import LessonCarousel from "../training/LessonCarousel.jsx";
import Button from "../ui/Button.jsx";
import EmptyState from "../ui/EmptyState.jsx";
import Screen from "../ui/Screen.jsx";

export default function TrainingScreen({ navigation }) {
	const { finishTraining, turnOnNotifications } = useDeviceActions();
	const [askingPermission, setAskingPermission] = useState(false);
	const goToWork = () => navigation.replace("Main");

	function finish() {
		if (navigation.canGoBack()) return navigation.goBack();
		finishTraining();
		return setAskingPermission(true);
	}

	function turnOn() {
		turnOnNotifications().catch(showError);
		goToWork();
	}

	return (
		<Screen>
			{askingPermission ? (
				<EmptyState
					icon="notifications-outline"
					title="Know when guests reply"
					body="Porchlight can notify you when a guest answers a text or joins online. Either way, replies show as badges on the list."
				>
					<Button main label="Turn on notifications" onPress={turnOn} />
					<Button quiet label="Not now" onPress={goToWork} />
				</EmptyState>
			) : (
				<LessonCarousel onFinish={finish} />
			)}
		</Screen>
	);
}
