import Chip from "../ui/Chip.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import Avatar from "./Avatar.jsx";

export default function ShiftHeadline({ server, detail, isNextUp, children }) {
	return (
		<Stack row>
			<Avatar server={server} />
			<Stack grow gap="none">
				<Text variant="heading" numberOfLines={1}>
					{server.name}
				</Text>
				{detail && (
					<Text variant="caption" tone="muted">
						{detail}
					</Text>
				)}
			</Stack>
			{isNextUp && <Chip label="Next up" tone="amber" />}
			{children}
		</Stack>
	);
}
