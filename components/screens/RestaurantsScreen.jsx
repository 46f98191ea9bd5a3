import { useEffect, useState } from "react";
import { ROLE_NAMES } from "../../constants/statuses.js";
import { useAccountActions, useMe } from "../../hooks/useAccount.js";
import { useBackButton } from "../../hooks/useBackButton.js";
import { useSessionStore } from "../../stores/useSessionStore.js";
import { confirmSignOut } from "../account/confirmSignOut.js";
import Welcome from "../account/Welcome.jsx";
import Button from "../ui/Button.jsx";
import LinkRow from "../ui/LinkRow.jsx";
import Loaded from "../ui/Loaded.jsx";
import SetupScreen from "./SetupScreen.jsx";

/** Where to work: shown after signing in and, with a `navigation` to go back by, from Settings. */
export default function RestaurantsScreen({ navigation }) {
	const me = useMe();
	const { signOut } = useAccountActions();
	const { email, restaurantId, enter } = useSessionStore();
	const [settingUp, setSettingUp] = useState(false);
	const restaurants = me.data?.restaurants;
	// Someone who has only been invited still gets the choice of setting up their own.
	const usualId =
		!restaurantId && restaurants?.length === 1 && restaurants[0].lastSeenAt && restaurants[0].id;

	useEffect(() => {
		if (usualId) enter(usualId);
	}, [usualId, enter]);

	useBackButton(settingUp, () => setSettingUp(false));

	const wayOut = navigation
		? { label: "Back", onPress: navigation.goBack }
		: { label: "Sign out", onPress: () => confirmSignOut(signOut) };
	if (restaurants?.length === 0) return <SetupScreen wayOut={wayOut} />;
	if (settingUp)
		return <SetupScreen wayOut={{ label: "Back", onPress: () => setSettingUp(false) }} />;

	return (
		<Welcome title="Where are you working?" subtitle={`Signed in as ${email}`}>
			<Loaded query={me} what="your restaurants">
				{() => (
					<>
						{restaurants.map(({ id, name, role }) => (
							<LinkRow
								key={id}
								icon="storefront-outline"
								title={name}
								subtitle={ROLE_NAMES[role]}
								onPress={() => (id === restaurantId ? navigation.goBack() : enter(id))}
							/>
						))}
						<LinkRow
							icon="add-circle-outline"
							title="Set up my own restaurant"
							onPress={() => setSettingUp(true)}
						/>
					</>
				)}
			</Loaded>
			<Button quiet {...wayOut} />
		</Welcome>
	);
}
