import { ascending, sumOf } from "./lists.js";

// A tally maps each value to how often it occurred. Unlike medians, tallies can be added up.

export function tallyOf(values) {
	const tally = {};
	for (const value of values) tally[value] = (tally[value] ?? 0) + 1;
	return tally;
}

export function addTallies(tallies) {
	const total = {};
	for (const tally of tallies) {
		for (const value in tally) total[value] = (total[value] ?? 0) + tally[value];
	}
	return total;
}

export function medianOf(tally) {
	const counts = Object.entries(tally).sort(ascending(([value]) => Number(value)));
	const total = sumOf(counts, ([, count]) => count);
	if (total === 0) return null;
	const valueAt = (rank) => {
		let passed = 0;
		return Number(counts.find(([, count]) => (passed += count) > rank)[0]);
	};
	return (valueAt(Math.floor((total - 1) / 2)) + valueAt(Math.floor(total / 2))) / 2;
}
