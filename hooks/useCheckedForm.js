import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import useLatestCallback from "use-latest-callback";

/** A form on one of the domain's schemas. What `save` throws is shown beside its field, or as `problem`. */
export function useCheckedForm(schema, options, save) {
	const form = useForm({ resolver: standardSchemaResolver(schema), ...options });
	const { errors, isDirty, isSubmitting, dirtyFields } = form.formState;
	// A second tap can land before `isSubmitting` has been drawn.
	const submitting = useRef(false);

	const submit = useLatestCallback(async () => {
		if (submitting.current) return;
		submitting.current = true;
		try {
			await form.handleSubmit((values) => save(values, form))();
		} catch ({ field, message }) {
			form.setError(field in form.getValues() ? field : "root", { message }, { shouldFocus: true });
		} finally {
			submitting.current = false;
		}
	});

	return { ...form, submit, isDirty, isSubmitting, dirtyFields, problem: errors.root?.message };
}
