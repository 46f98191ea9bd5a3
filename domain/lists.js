export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);
export const findById = (rows, id) => rows.find((row) => row.id === id);
export const pick = (row, fields) => Object.fromEntries(fields.map((field) => [field, row[field]]));

export const mapValues = (object, change) =>
	Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** The fields of `edited` that differ from `original`. */
export const changedFields = (original, edited) =>
	pick(
		edited,
		Object.keys(edited).filter((field) => edited[field] !== original[field]),
	);

export const toggled = (items, item) =>
	items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** A comparator: ascending by the first key, then by the next among equals. */
export const ascending =
	(...keys) =>
	(a, b) => {
		for (const keyOf of keys) {
			if (keyOf(a) < keyOf(b)) return -1;
			if (keyOf(a) > keyOf(b)) return 1;
		}
		return 0;
	};

export function groupBy(items, keyOf) {
	const groups = new Map();
	for (const item of items) {
		const key = keyOf(item);
		if (!groups.has(key)) groups.set(key, []);
		groups.get(key).push(item);
	}
	return groups;
}

export function moveItem(items, from, to) {
	const rest = items.filter((_, index) => index !== from);
	return [...rest.slice(0, to), items[from], ...rest.slice(to)];
}
