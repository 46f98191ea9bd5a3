import { findById } from "@porchlight/domain/lists.js";
import { tidyLine } from "@porchlight/domain/text.js";
import { useEffect, useEffectEvent, useState } from "react";
import { unlessRefused } from "../../hooks/useAct.js";
import { useEditorHistory } from "../../hooks/useEditorHistory.js";
import { useSync } from "../../hooks/useRestaurant.js";
import Field from "../ui/Field.jsx";
import Input from "../ui/Input.jsx";

export default function LabelField({ table }) {
	const sync = useSync();
	const history = useEditorHistory();
	const [typed, setTyped] = useState(null);
	const [error, setError] = useState();

	function saveTyped() {
		const latest = findById(sync.view().tables, table.id);
		if (latest && typed !== null) history.save([{ ...latest, label: tidyLine(typed) }]);
	}

	function finish() {
		try {
			saveTyped();
			setTyped(null);
		} catch (refusal) {
			setError(`${refusal.message} This table is still ${table.label}.`);
		}
	}

	function type(text) {
		setTyped(text);
		setError(undefined);
	}

	// Choosing another table takes this field away, so what it held is saved or refused in a toast.
	const leave = useEffectEvent(() => typed !== null && unlessRefused(saveTyped));
	useEffect(() => () => leave(), []);

	return (
		<Field label="Label" error={error}>
			<Input
				aria-label="Label"
				autoCapitalize="characters"
				autoCorrect={false}
				selectTextOnFocus
				invalid={Boolean(error)}
				value={typed ?? table.label}
				onChangeText={type}
				onBlur={finish}
			/>
		</Field>
	);
}
