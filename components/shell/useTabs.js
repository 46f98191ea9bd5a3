import { isUnread } from "@porchlight/domain/messages.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { wakesPane } from "../../stores/usePaneStore.js";

/** What both tab bars need to draw each of a navigator's tabs. */
export function useTabs({ state, descriptors, navigation }) {
	const unread = useRestaurant((view) => view.messages.filter(isUnread).length);
	return state.routes.map(({ key, name }, index) => {
		const selected = index === state.index;
		const { icon } = descriptors[key].options;
		const badge = name === "Waitlist" ? unread : 0;
		return {
			name,
			badge,
			icon: selected ? icon : `${icon}-outline`,
			tone: selected ? "amber" : "muted",
			touch: {
				role: "tab",
				"aria-selected": selected,
				"aria-label": badge ? `${name}, ${badge} unread` : name,
				onPress: () => navigation.navigate(name),
				onPressIn: wakesPane(name),
			},
		};
	});
}
