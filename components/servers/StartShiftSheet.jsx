import { useState } from "react";
import { useAct } from "../../hooks/useAct.js";
import { useSync } from "../../hooks/useRestaurant.js";
import { newId } from "../../services/ids.js";
import { closeSheet } from "../../stores/useSheetStore.js";
import Button from "../ui/Button.jsx";
import Sheet from "../ui/Sheet.jsx";
import StartTimeField from "./StartTimeField.jsx";

export default function StartShiftSheet({ server, onStarted }) {
	const act = useAct();
	const [startAt, setStartAt] = useState(useSync().now);

	function start() {
		const id = newId();
		if (!act("startShift", { id, serverId: server.id, startAt })) return;
		closeSheet();
		onStarted(id);
	}

	return (
		<Sheet
			title={`Start a shift for ${server.name}`}
			subtitle="Next you'll tap their tables on the map."
			footer={<Button main label="Start shift" onPress={start} />}
		>
			<StartTimeField value={startAt} onChange={setStartAt} />
		</Sheet>
	);
}
