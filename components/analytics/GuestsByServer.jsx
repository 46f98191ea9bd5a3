import { useTheme } from "../../hooks/useTheme.js";
import Avatar from "../servers/Avatar.jsx";
import Meter from "../ui/Meter.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import { COUNT } from "./units.js";

/** `servers` come with the most guests first. */
export default function GuestsByServer({ servers }) {
	const { serverTone } = useTheme();
	if (servers.length === 0)
		return <Text tone="muted">Start shifts and assign tables in Servers to see this.</Text>;
	return servers.map((server) => (
		<Stack key={server.serverId} row gap="md">
			<Avatar server={server} />
			<Stack grow gap="xs">
				<Stack row>
					<Text grow numberOfLines={1}>
						{server.name}
					</Text>
					<Text variant="strong">{COUNT.format(server.guests)}</Text>
				</Stack>
				<Meter
					share={server.guests / servers[0].guests}
					color={serverTone(server).ink}
					thickness={8}
				/>
			</Stack>
		</Stack>
	));
}
