import { leaveSheet } from "../../stores/useSheetStore.js";
import Button from "./Button.jsx";
import Notice from "./Notice.jsx";
import Sheet from "./Sheet.jsx";

/** A sheet around a form from `useCheckedForm`. */
export default function FormSheet({ form, submitLabel, children, ...sheet }) {
	return (
		<Sheet
			unsaved={form.isDirty}
			footer={
				<>
					<Button quiet label="Cancel" onPress={leaveSheet} />
					<Button main label={submitLabel} busy={form.isSubmitting} onPress={form.submit} />
				</>
			}
			{...sheet}
		>
			{children}
			<Notice message={form.problem} />
		</Sheet>
	);
}
