import { Dimensions } from "react-native";
import { create } from "zustand";

const PHONE = { shortSide: 600, longSide: 1000 };

function layoutFor({ width, height }, before) {
	// A browser's keyboard shortens the window, which must not rearrange the screen under a host's typing.
	const fullHeight = width === before?.width ? Math.max(height, before.fullHeight) : height;
	const isPhone = Math.min(width, fullHeight) < PHONE.shortSide && width < PHONE.longSide;
	return {
		width,
		height,
		fullHeight,
		isPhone,
		isShort: isPhone && width > fullHeight,
		isWide: width >= 760 && width > fullHeight,
	};
}

/** `isWide` has room for panes side by side, and `isShort` is a phone on its side. */
export const useLayout = create(() => layoutFor(Dimensions.get("window")));

Dimensions.addEventListener("change", ({ window }) =>
	useLayout.setState((before) => layoutFor(window, before)),
);
