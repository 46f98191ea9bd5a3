import { codeRequest } from "@porchlight/domain/inputs.js";
import { useAccountActions } from "../../hooks/useAccount.js";
import { useCheckedForm } from "../../hooks/useCheckedForm.js";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Notice from "../ui/Notice.jsx";
import TextField from "../ui/TextField.jsx";

export default function EmailStep({ email, onSent }) {
	const { sendCode } = useAccountActions();
	const form = useCheckedForm(codeRequest, { defaultValues: { email } }, async (values) => {
		await sendCode(values.email);
		onSent(values.email);
	});
	return (
		<Card title="Sign in or get started" subtitle="We'll email you a code. There's no password.">
			<TextField
				form={form}
				name="email"
				label="Email"
				placeholder="you@restaurant.com"
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
			/>
			<Notice message={form.problem} />
			<Button
				main
				label={form.problem ? "Try again" : "Email me a code"}
				busy={form.isSubmitting}
				onPress={form.submit}
			/>
		</Card>
	);
}
