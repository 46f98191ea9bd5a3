import { codeEntry } from "@porchlight/domain/inputs.js";
import { useMutation } from "@tanstack/react-query";
import { useAccountActions } from "../../hooks/useAccount.js";
import { useCheckedForm } from "../../hooks/useCheckedForm.js";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Notice from "../ui/Notice.jsx";
import Stack from "../ui/Stack.jsx";
import TextField from "../ui/TextField.jsx";

export default function CodeStep({ email, onChangeEmail }) {
	const { sendCode, signIn } = useAccountActions();
	const form = useCheckedForm(codeEntry, { defaultValues: { code: "" } }, ({ code }) =>
		signIn(email, code),
	);
	const resend = useMutation({ mutationFn: () => sendCode(email), onSuccess: () => form.reset() });
	return (
		<Card title="Check your email" subtitle={`We sent a code to ${email}. It lasts 10 minutes.`}>
			<TextField
				form={form}
				name="code"
				label="Six-digit code"
				inputMode="numeric"
				autoComplete="one-time-code"
				autoFocus
			/>
			<Notice message={form.problem ?? resend.error?.message} />
			<Notice
				tone="green"
				message={resend.isSuccess && "A new code is on its way. Only the newest one works."}
			/>
			<Button
				main
				label={form.problem ? "Try again" : "Sign in"}
				busy={form.isSubmitting}
				onPress={form.submit}
			/>
			<Stack row>
				<Button quiet grow label="Resend code" busy={resend.isPending} onPress={resend.mutate} />
				<Button quiet grow label="Change email" onPress={onChangeEmail} />
			</Stack>
		</Card>
	);
}
