const toTenths = (value) => Math.round(value * 10) / 10;
const orDash = (format) => (value) => (value === null ? "–" : format(value));

export const COUNT = orDash((count) => count.toLocaleString("en-US"));
export const MINUTES = orDash((minutes) => `${toTenths(minutes)} min`);
export const PERCENT = orDash((share) => `${toTenths(share * 100)}%`);
