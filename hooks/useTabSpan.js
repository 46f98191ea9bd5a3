import { sumOf } from "@porchlight/domain/lists.js";
import { useState } from "react";

/** The `left` and `width` of the tab at `index` in a row. Each tab takes `measure(key)` as its `onLayout`. */
export function useTabSpan(keys, index) {
	const [widths, setWidths] = useState({});
	const widthOf = (key) => widths[key] ?? 0;
	return {
		left: sumOf(keys.slice(0, index), widthOf),
		width: widthOf(keys[index]),
		measure:
			(key) =>
			({ nativeEvent }) =>
				setWidths((known) => ({ ...known, [key]: nativeEvent.layout.width })),
	};
}
