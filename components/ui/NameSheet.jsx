import { named } from "@porchlight/domain/inputs.js";
import { useCheckedForm } from "../../hooks/useCheckedForm.js";
import { closeSheet } from "../../stores/useSheetStore.js";
import FormSheet from "./FormSheet.jsx";
import TextField from "./TextField.jsx";

/** Asks for a name, and hands it to `onSave`, which may throw a Refusal. */
export default function NameSheet({ name = "", placeholder, onSave, children, ...sheet }) {
	const form = useCheckedForm(named, { defaultValues: { name } }, (values) => {
		onSave(values.name);
		closeSheet();
	});
	return (
		<FormSheet form={form} {...sheet}>
			<TextField
				form={form}
				name="name"
				label="Name"
				placeholder={placeholder}
				autoCapitalize="words"
				autoFocus
			/>
			{children}
		</FormSheet>
	);
}
