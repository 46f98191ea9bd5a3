import { member as memberInput } from "@porchlight/domain/inputs.js";
import { isLastManager } from "@porchlight/domain/roles.js";
import { Controller } from "react-hook-form";
import { useStaff, useStaffActions } from "../../hooks/useBackOffice.js";
import { useCheckedForm } from "../../hooks/useCheckedForm.js";
import { showToast } from "../../stores/useToastStore.js";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Loaded from "../ui/Loaded.jsx";
import Notice from "../ui/Notice.jsx";
import Pills from "../ui/Pills.jsx";
import TextField from "../ui/TextField.jsx";
import MemberRow, { ROLE_OPTIONS } from "./MemberRow.jsx";

export default function StaffSection() {
	const staff = useStaff();
	const { invite } = useStaffActions();
	const form = useCheckedForm(
		memberInput,
		{ defaultValues: { email: "", role: "host" } },
		async (member, { reset }) => {
			await invite(member);
			reset();
			showToast({ title: `${member.email} can now sign in` });
		},
	);
	return (
		<>
			<Card
				icon="people-outline"
				title="Who can sign in"
				subtitle="Hosts work the list and the floor. Managers can do everything."
			>
				<Loaded query={staff} what="the staff">
					{(members) =>
						members.map((member) => (
							<MemberRow
								key={member.id}
								member={member}
								isNeeded={isLastManager(members, member)}
							/>
						))
					}
				</Loaded>
			</Card>
			<Card
				icon="person-add-outline"
				title="Add someone"
				subtitle="Then tell them to sign in to Porchlight with this address."
			>
				<TextField form={form} name="email" label="Email" inputMode="email" autoCapitalize="none" />
				<Controller
					control={form.control}
					name="role"
					render={({ field }) => (
						<Pills
							fill
							label="Role"
							options={ROLE_OPTIONS}
							value={field.value}
							onChange={field.onChange}
						/>
					)}
				/>
				<Notice message={form.problem} />
				<Button main label="Add to staff" busy={form.isSubmitting} onPress={form.submit} />
			</Card>
		</>
	);
}
