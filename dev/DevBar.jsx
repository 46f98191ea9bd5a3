import { useEffect, useState } from "react";
import { Linking, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import Badge from "../components/ui/Badge.jsx";
import Button from "../components/ui/Button.jsx";
import Stack from "../components/ui/Stack.jsx";
import Text from "../components/ui/Text.jsx";
import { themedStyles } from "../hooks/useTheme.js";
import { newId } from "../services/ids.js";
import { setPreferences } from "../stores/usePreferencesStore.js";
import { useSessionStore } from "../stores/useSessionStore.js";
import { showError } from "../stores/useToastStore.js";
import { usePushCount } from "./fakePush.js";
import { DEMO_LOGINS } from "./logins.js";

async function openDemo(api, email) {
	await api.post("/dev/demo");
	await api.post("/auth/code", { email });
	const { code } = await api.get("/dev/latest-code");
	const deviceId = useSessionStore.getState().deviceId ?? newId();
	const { token } = await api.post("/auth/verify", { email, code, deviceId });
	setPreferences({ trainingDone: true });
	useSessionStore.getState().begin({ token, email, deviceId });
}

/** While nobody is signed in, a way into the demo and a view of the last mailed code. */
export default function DevBar({ api, children }) {
	const styles = useStyles();
	const signedIn = useSessionStore((session) => Boolean(session.token));
	const pushes = usePushCount();
	const [mail, setMail] = useState({});

	useEffect(() => {
		if (signedIn) return undefined;
		const timer = setInterval(
			() => api.get("/dev/latest-code").then(setMail, () => setMail({})),
			1000,
		);
		return () => clearInterval(timer);
	}, [api, signedIn]);

	return (
		<View style={styles.frame}>
			{children}
			<Badge count={pushes} style={styles.pushes} />
			{!signedIn && (
				<Stack row wrap style={styles.bar}>
					{Object.entries(DEMO_LOGINS).map(([role, email]) => (
						<Button
							key={role}
							tone="violet"
							label={`Demo as ${role}`}
							onPress={() => openDemo(api, email).catch(showError)}
						/>
					))}
					<Button quiet label="Guests' phones" onPress={() => Linking.openURL(`${api.url}/dev`)} />
					<Text variant="label" tone="muted" selectable>
						Latest code: {mail.code ?? "none yet"}
					</Text>
				</Stack>
			)}
		</View>
	);
}

const useStyles = themedStyles(({ color, space }) => ({
	frame: { flex: 1 },
	bar: {
		justifyContent: "center",
		rowGap: 0,
		padding: space.xs,
		paddingBottom: space.xs + (initialWindowMetrics?.insets.bottom ?? 0),
		borderTopWidth: 1,
		borderColor: color.hairline,
		backgroundColor: color.card,
	},
	pushes: {
		top: space.xs + (initialWindowMetrics?.insets.top ?? 0),
		left: space.xs,
		right: "auto",
	},
}));
