const toTenths = (value) => Math.round(value * 10) / 10;

// An axis reaches at least `shortestAxis`, or its ticks would be too fine to tell apart.
const unit = (shortestAxis, format) => ({
	shortestAxis,
	format: (value) => (value === null ? "–" : format(value)),
});

export const COUNT = unit(5, (count) => count.toLocaleString("en-US"));
export const MINUTES = unit(5, (minutes) => `${toTenths(minutes)} min`);
export const PERCENT = unit(0.05, (share) => `${toTenths(share * 100)}%`);
