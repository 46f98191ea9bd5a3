import { pick } from "@porchlight/domain/lists.js";
import { formatClock } from "@porchlight/domain/time.js";
import { useRestaurant } from "./useRestaurant.js";

/** Gives a function that writes a time as the clock on the restaurant's wall shows it. */
export function useClock() {
	const place = useRestaurant((view) => pick(view.restaurant, ["timeZone", "country"]));
	return (time) => formatClock(time, place);
}
