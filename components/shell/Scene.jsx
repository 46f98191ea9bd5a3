import { useNavigationState } from "@react-navigation/native";
import Pane from "../ui/Pane.jsx";

/** A navigator's screen as a Pane. */
export default function Scene({ route, children }) {
	const isCurrent = useNavigationState(({ routes, index }) => routes[index].key === route.key);
	return (
		<Pane name={route.name} shown={isCurrent}>
			{children}
		</Pane>
	);
}

export const sceneLayout = (screen) => <Scene {...screen} />;
