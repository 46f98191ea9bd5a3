import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { showError } from "../stores/useToastStore.js";
import { useSync } from "./useRestaurant.js";
import { useServices } from "./useServices.js";

// Reports and staff are plain requests. Unlike the live data, they need a connection.

function useRestaurantPath() {
	const { restaurantId } = useSync();
	return (path) => `/restaurants/${restaurantId}${path}`;
}

/** Fetched afresh each time that it becomes `enabled`, so that today's parties always count. */
export function useReport(days, enabled) {
	const { api } = useServices();
	const path = useRestaurantPath()(`/stats?days=${days}`);
	return useQuery({
		queryKey: [path],
		queryFn: () => api.get(path),
		placeholderData: keepPreviousData,
		refetchInterval: 60_000,
		enabled,
	});
}

export function useStaff() {
	const { api } = useServices();
	const path = useRestaurantPath()("/members");
	return useQuery({ queryKey: [path], queryFn: () => api.get(path) });
}

export function useStaffActions() {
	const { api } = useServices();
	const queryClient = useQueryClient();
	const path = useRestaurantPath()("/members");
	const reload = () => queryClient.invalidateQueries({ queryKey: [path] });
	const { mutate } = useMutation({
		mutationFn: (request) => request(),
		onSuccess: reload,
		onError: showError,
	});
	return {
		invite: (member) => api.post(path, member).then(reload),
		changeRole: ({ id }, role) => mutate(() => api.patch(`${path}/${id}`, { role })),
		remove: ({ id }) => mutate(() => api.delete(`${path}/${id}`)),
	};
}
