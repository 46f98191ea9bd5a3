import { useIsFocused } from "@react-navigation/native";
import Pane from "../ui/Pane.jsx";

/** A navigator's screen as a Pane. */
export default function Scene({ route, children }) {
	return (
		<Pane name={route.name} shown={useIsFocused()}>
			{children}
		</Pane>
	);
}

export const sceneLayout = (screen) => <Scene {...screen} />;
