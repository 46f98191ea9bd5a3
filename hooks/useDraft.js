import { useEffect, useRef, useState } from "react";

/**
 * Text that is being typed over a value. It is saved when typing ends: on `finish`, when the field
 * goes away, or when it comes to stand for another `subject`. A device does not blur a field for those.
 */
export function useDraft(subject, save) {
	const [text, setText] = useState(null);
	const saveTyped = useRef(null);

	function end() {
		const saveNow = saveTyped.current;
		saveTyped.current = null;
		setText(null);
		return saveNow;
	}

	useEffect(() => () => void end()?.(), [subject]);

	return {
		text,
		type(typed) {
			setText(typed);
			// This render's `save`, which still means the subject that was typed for.
			saveTyped.current = () => save(typed);
		},
		finish: () => end()?.(),
		drop: end,
	};
}
