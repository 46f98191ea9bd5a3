import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { useTheme } from "../../hooks/useTheme.js";

function Icon({ name, size = 20, tone = "muted", color }) {
	const { ink } = useTheme();
	return <Ionicons aria-hidden name={name} size={size} color={color ?? ink[tone]} />;
}

export default memo(Icon);
