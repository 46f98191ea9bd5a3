import { findById } from "@porchlight/domain/lists.js";
import { useRestaurant } from "./useRestaurant.js";
import { useShownStore } from "./useShownStore.js";

/** The server who has each table, by the table's id. */
export const useSections = () =>
	useRestaurant(
		({ shifts, servers }) =>
			new Map(
				shifts.flatMap(({ tableIds, serverId }) => {
					const server = findById(servers, serverId);
					return tableIds.map((id) => [id, server]);
				}),
			),
	);

export const useShowsSections = () =>
	useShownStore("preferences", ({ showSections }) => showSections);
