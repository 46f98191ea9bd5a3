import { guestPagePath } from "@porchlight/domain/templates.js";
import { setStringAsync } from "expo-clipboard";
import { Linking, Platform, Share, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useAct } from "../../hooks/useAct.js";
import { useProfile, useRestaurant } from "../../hooks/useRestaurant.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { showError, showToast } from "../../stores/useToastStore.js";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import Toggle from "../ui/Toggle.jsx";

const open = (url) => Linking.openURL(url).catch(showError);

export default function GuestPageSection() {
	const styles = useStyles();
	const act = useAct();
	const { remoteJoinEnabled } = useProfile();
	const link = useRestaurant((view) => view.publicUrl + guestPagePath(view.restaurant));
	const copy = () =>
		setStringAsync(link).then(() => showToast({ title: "Link copied" }), showError);
	return (
		<>
			<Card
				icon="globe-outline"
				title="Remote join"
				subtitle="While your list is open, guests can add themselves with a texted code."
			>
				<Toggle
					label="Let guests join online"
					value={remoteJoinEnabled}
					onChange={(on) => act("editRestaurant", { remoteJoinEnabled: on })}
				/>
			</Card>
			<Card
				icon="qr-code-outline"
				title="Your guest link"
				subtitle="It shows the current wait. Put it on your website, and the code on your door."
			>
				<View role="img" aria-label="QR code of your guest link" style={styles.code}>
					<QRCode value={link} size={220} />
				</View>
				<Text variant="strong" centered selectable>
					{link}
				</Text>
				<Stack row wrap>
					<Button grow icon="copy-outline" label="Copy link" onPress={copy} />
					{Platform.OS !== "web" && (
						<Button
							grow
							icon="share-outline"
							label="Share"
							onPress={() => Share.share({ message: link }).catch(showError)}
						/>
					)}
					<Button grow icon="open-outline" label="Open page" onPress={() => open(link)} />
					<Button
						grow
						icon="print-outline"
						label="Sign to print"
						onPress={() => open(`${link}/sign`)}
					/>
				</Stack>
			</Card>
		</>
	);
}

const useStyles = themedStyles(({ brand, space, radius }) => ({
	code: {
		alignSelf: "center",
		padding: space.xxl,
		borderRadius: radius.xl,
		backgroundColor: brand.paper,
	},
}));
