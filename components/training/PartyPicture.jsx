import Fact from "../ui/Fact.jsx";
import Stack from "../ui/Stack.jsx";
import PartyFrame from "../waitlist/PartyFrame.jsx";
import PartyHeadline from "../waitlist/PartyHeadline.jsx";

const PARTIES = [
	{ name: "Priya", size: 2, status: "notified", waited: 14, quotedMin: 15 },
	{ name: "Sam", size: 4, status: "waiting", waited: 0, quotedMin: 25 },
];

export default function PartyPicture() {
	return PARTIES.map((party) => (
		<PartyFrame key={party.name} party={party}>
			<PartyHeadline party={party} />
			<Stack row gap="md">
				<Fact icon="time-outline" tone="plain">
					{party.waited} min
				</Fact>
				<Fact icon="hourglass-outline">Quoted {party.quotedMin}</Fact>
			</Stack>
		</PartyFrame>
	));
}
