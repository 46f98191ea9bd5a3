import { findById } from "@porchlight/domain/lists.js";
import { useMemo } from "react";
import { useRestaurant } from "./useRestaurant.js";
import { useShownStore } from "./useShownStore.js";

/** The server who has each table, by the table's id. */
export function useSections() {
	const [shifts, servers] = useRestaurant((view) => [view.shifts, view.servers]);
	return useMemo(
		() =>
			new Map(
				shifts.flatMap((shift) =>
					shift.tableIds.map((id) => [id, findById(servers, shift.serverId)]),
				),
			),
		[shifts, servers],
	);
}

export const useShowsSections = () =>
	useShownStore("preferences", ({ showSections }) => showSections);
