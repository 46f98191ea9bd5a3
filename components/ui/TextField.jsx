import { useController } from "react-hook-form";
import Field from "./Field.jsx";
import Input from "./Input.jsx";

export default function TextField({ form, name, label, hint, warning, style, ...props }) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control: form.control, name });
	return (
		<Field
			label={label}
			hint={hint}
			warning={warning}
			error={fieldState.error?.message}
			style={style}
		>
			<Input
				ref={ref}
				aria-label={label}
				value={value}
				invalid={fieldState.invalid}
				onChangeText={(text) => onChange(text)}
				onBlur={onBlur}
				onSubmitEditing={props.multiline ? undefined : form.submit}
				autoCorrect={false}
				autoComplete="off"
				{...props}
			/>
		</Field>
	);
}
