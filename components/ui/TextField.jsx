import { useEffect } from "react";
import { useController } from "react-hook-form";
import { Platform } from "react-native";
import { useSheetStore } from "../../stores/useSheetStore.js";
import Field from "./Field.jsx";
import Input from "./Input.jsx";

/** Return goes on to the field named `next` or, with none, submits the form. */
export default function TextField({ form, name, label, hint, warning, next, autoFocus, ...props }) {
	// Android raises the keyboard only for a field that is focused after its sheet has been shown.
	const focusLater = useSheetStore(
		({ sheet }) => autoFocus && Platform.OS === "android" && Boolean(sheet),
	);
	const focusNow = useSheetStore((state) => focusLater && state.modalShown);
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control: form.control, name });
	const { setFocus } = form;

	useEffect(() => {
		if (focusNow) setFocus(name);
	}, [focusNow, setFocus, name]);

	const onReturn = next
		? { enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: () => setFocus(next) }
		: { onSubmitEditing: form.submit };

	return (
		<Field label={label} hint={hint} warning={warning} error={fieldState.error?.message}>
			<Input
				ref={ref}
				aria-label={label}
				value={value}
				invalid={fieldState.invalid}
				onChangeText={(text) => onChange(text)}
				onBlur={onBlur}
				autoFocus={autoFocus && !focusLater}
				{...(!props.multiline && onReturn)}
				autoCorrect={false}
				autoComplete="off"
				{...props}
			/>
		</Field>
	);
}
