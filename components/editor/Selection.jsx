import { useEditorStore } from "../../stores/useEditorStore.js";
import Emphasis from "../floor/Emphasis.jsx";
import HeldTables from "./HeldTables.jsx";

/** Rings the selected tables. While a finger holds them, it leaves their ghosts behind instead. */
export default function Selection({ tables, pull }) {
	const grab = useEditorStore((editor) => editor.grab);
	if (!grab?.tables.length) return <Emphasis forward={tables} />;
	return (
		<>
			<Emphasis dimmed={tables} />
			<HeldTables grab={grab} pull={pull} />
		</>
	);
}
