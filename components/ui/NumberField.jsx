import { useController } from "react-hook-form";
import useLatestCallback from "use-latest-callback";
import Field from "./Field.jsx";
import Stepper from "./Stepper.jsx";

export default function NumberField({ form, name, label, hint, onEdit, ...range }) {
	const { field, fieldState } = useController({ control: form.control, name });

	const change = useLatestCallback((value) => {
		field.onChange(value);
		onEdit?.(value);
	});

	return (
		<Field label={label} hint={hint} error={fieldState.error?.message}>
			<Stepper
				label={label}
				value={field.value}
				invalid={fieldState.invalid}
				onChange={change}
				{...range}
			/>
		</Field>
	);
}
