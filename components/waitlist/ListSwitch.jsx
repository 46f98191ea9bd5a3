import { isUnread } from "@porchlight/domain/messages.js";
import { openParties, partiesOnList } from "@porchlight/domain/parties.js";
import { View } from "react-native";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import Badge from "../ui/Badge.jsx";
import Pills from "../ui/Pills.jsx";

function countUnreadInDone(view) {
	const listed = new Set(partiesOnList(view).map(({ id }) => id));
	return view.messages.filter((message) => isUnread(message) && !listed.has(message.partyId))
		.length;
}

export default function ListSwitch({ value, onChange }) {
	const [openCount, unreadInDone] = useRestaurant((view) => [
		openParties(view).length,
		countUnreadInDone(view),
	]);
	return (
		<View>
			<Pills
				label="List"
				value={value}
				onChange={onChange}
				options={[
					{ value: "waiting", label: `Waiting ${openCount}` },
					{ value: "done", label: "Done" },
				]}
			/>
			<Badge count={unreadInDone} />
		</View>
	);
}
