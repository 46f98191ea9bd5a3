import SpeechBubble from "../ui/SpeechBubble.jsx";
import PartyFrame from "../waitlist/PartyFrame.jsx";
import PartyHeadline from "../waitlist/PartyHeadline.jsx";

const PARTY = { name: "Sam", size: 4, status: "confirmed" };

export default function TextsPicture() {
	return (
		<>
			<SpeechBubble outgoing>Your table is ready, Sam!</SpeechBubble>
			<SpeechBubble>On my way!</SpeechBubble>
			<PartyFrame party={PARTY}>
				<PartyHeadline party={PARTY} />
			</PartyFrame>
		</>
	);
}
