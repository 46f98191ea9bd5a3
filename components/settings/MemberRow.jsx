import { ROLES } from "@porchlight/domain/roles.js";
import { StyleSheet } from "react-native";
import { ROLE_NAMES } from "../../constants/statuses.js";
import { useStaffActions } from "../../hooks/useBackOffice.js";
import { useSessionStore } from "../../stores/useSessionStore.js";
import Chip from "../ui/Chip.jsx";
import { askToConfirm } from "../ui/ConfirmSheet.jsx";
import IconButton from "../ui/IconButton.jsx";
import Pills from "../ui/Pills.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

export const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }));

export default function MemberRow({ member, isNeeded }) {
	const { changeRole, remove } = useStaffActions();
	const { email } = member;
	const isMe = useSessionStore((session) => session.email === email);

	function chooseRole(role) {
		if (role === member.role) return;
		const onConfirm = () => changeRole(member, role);
		if (!isMe) onConfirm();
		else
			askToConfirm({
				title: "Become a host?",
				body: "Only another manager can make you a manager again.",
				confirmLabel: "Become a host",
				destructive: true,
				onConfirm,
			});
	}

	const confirmRemoval = () =>
		askToConfirm({
			title: "Remove from the staff?",
			body: `${email} loses access to this restaurant at once, on every device.`,
			confirmLabel: "Remove",
			destructive: true,
			onConfirm: () => remove(member),
		});

	return (
		<Stack row wrap role="group" aria-label={email}>
			<Stack gap="none" style={styles.who}>
				<Text variant="strong" numberOfLines={1}>
					{email}
				</Text>
				{(isMe || !member.lastSeenAt) && (
					<Text variant="caption" tone="muted">
						{isMe ? "You" : "Hasn't signed in yet"}
					</Text>
				)}
			</Stack>
			{isNeeded ? (
				<Chip label="The only manager" tone="amber" />
			) : (
				<Stack row>
					<Pills
						label={`Role of ${email}`}
						options={ROLE_OPTIONS}
						value={member.role}
						onChange={chooseRole}
					/>
					<IconButton
						icon="trash-outline"
						tone="red"
						label={`Remove ${email}`}
						onPress={confirmRemoval}
					/>
				</Stack>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({ who: { flexGrow: 1, flexShrink: 1, flexBasis: 220 } });
