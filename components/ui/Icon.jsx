import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "../../hooks/useTheme.js";

export default function Icon({ name, size = 20, tone = "muted", color }) {
	const { ink } = useTheme();
	return <Ionicons aria-hidden name={name} size={size} color={color ?? ink[tone]} />;
}
