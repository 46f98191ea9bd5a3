import { changedFields, pick } from "@porchlight/domain/lists.js";
import { showToast } from "../stores/useToastStore.js";
import { useCheckedForm } from "./useCheckedForm.js";

const AFRESH = { keepDirtyValues: false };

/** A form over `saved` values. It follows other tablets' changes, except in the fields being edited here. */
export function useSettingsForm(schema, saved, saveEdits) {
	const values = pick(saved, Object.keys(schema.shape));
	const form = useCheckedForm(
		schema,
		{ values, resetOptions: { keepDirtyValues: true } },
		(edited, { reset }) => {
			saveEdits(changedFields(saved, edited));
			reset(edited, AFRESH);
			showToast({ title: "Changes saved" });
		},
	);
	return { ...form, discard: () => form.reset(values, AFRESH) };
}
