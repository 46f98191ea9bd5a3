import { findById } from "@porchlight/domain/lists.js";
import { countOf } from "@porchlight/domain/text.js";
import { elapsedMinutes, formatMinutes } from "@porchlight/domain/time.js";
import { useClock } from "../../hooks/useClock.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { enterSeatMode } from "../../stores/useSeatModeStore.js";
import { closeSheet } from "../../stores/useSheetStore.js";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Fact from "../ui/Fact.jsx";

export default function SeatedGuests({ table }) {
	const clock = useClock();
	const [party, minutes] = useRestaurant((view, now) => [
		findById(view.parties, table.currentPartyId),
		elapsedMinutes(table.seatedAt, now),
	]);

	function move() {
		closeSheet();
		enterSeatMode(party);
	}

	return (
		<Card
			icon="people"
			title={`${party?.name ?? "Walk-ins"} · ${countOf(table.guestCount, "guest")}`}
			subtitle={`Since ${clock(table.seatedAt)} · ${formatMinutes(minutes)}`}
		>
			{Boolean(party?.notes) && <Fact icon="document-text-outline">{party.notes}</Fact>}
			{party && <Button icon="swap-horizontal" label="Move to another table" onPress={move} />}
		</Card>
	);
}
