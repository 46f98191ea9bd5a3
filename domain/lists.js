export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);
export const findById = (rows, id) => rows.find((row) => row.id === id);
export const pick = (row, fields) => Object.fromEntries(fields.map((field) => [field, row[field]]));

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
