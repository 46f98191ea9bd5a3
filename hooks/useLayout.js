import { useWindowDimensions } from "react-native";

/** `isWide` has room for panes side by side. `isPhone` is small in either direction, and `isShort` on its side. */
export function useLayout() {
	const { width, height } = useWindowDimensions();
	const isPhone = Math.min(width, height) < 600;
	return {
		width,
		height,
		isPhone,
		isShort: isPhone && width > height,
		isWide: width >= 760 && width > height,
	};
}
