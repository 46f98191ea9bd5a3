/** Puts a restaurant's count for the month at `partiesAdded`, without adding that many parties. */
export const setMonthlyUsage = ({ live }, restaurantId, partiesAdded, otherFields) =>
	live.write(restaurantId, ({ usage }) => ({ usage: { ...usage, partiesAdded, ...otherFields } }));
