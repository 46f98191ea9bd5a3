import { useIsFocused, useNavigationState } from "@react-navigation/native";
import Pane from "../ui/Pane.jsx";

/** A navigator's screen as a Pane. */
export default function Scene({ route, children }) {
	// A tab is still current under the editor. Only focus tells of a screen that takes a removed one's place.
	const isFocused = useIsFocused();
	const isCurrent = useNavigationState(({ routes, index }) => routes[index].key === route.key);
	return (
		<Pane name={route.name} shown={isFocused || isCurrent}>
			{children}
		</Pane>
	);
}

export const sceneLayout = (screen) => <Scene {...screen} />;
