import { findById } from "@porchlight/domain/lists.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import Sheet from "../ui/Sheet.jsx";
import Conversation from "./Conversation.jsx";

export default function ConversationSheet({ partyId }) {
	const party = useRestaurant((view) => findById(view.parties, partyId));
	return party ? (
		<Conversation key={partyId} party={party} />
	) : (
		<Sheet title="That party is no longer here" />
	);
}
