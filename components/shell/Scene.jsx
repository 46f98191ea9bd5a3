import { useIsFocused } from "@react-navigation/native";
import Pane from "../ui/Pane.jsx";

/** A navigator's screen as a Pane. */
export default function Scene({ children }) {
	return <Pane shown={useIsFocused()}>{children}</Pane>;
}

export const sceneLayout = ({ children }) => <Scene>{children}</Scene>;
