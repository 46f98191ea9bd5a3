import { useWindowDimensions } from "react-native";

/** `isWide` has room for panes side by side. `isPhone` is small in either direction. */
export function useLayout() {
	const { width, height } = useWindowDimensions();
	return {
		width,
		height,
		isPhone: Math.min(width, height) < 600,
		isWide: width >= 760 && width > height,
	};
}
