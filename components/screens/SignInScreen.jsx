import { useState } from "react";
import { useBackButton } from "../../hooks/useBackButton.js";
import { useSessionStore } from "../../stores/useSessionStore.js";
import CodeStep from "../account/CodeStep.jsx";
import EmailStep from "../account/EmailStep.jsx";
import Welcome from "../account/Welcome.jsx";
import Notice from "../ui/Notice.jsx";

const EXPIRED =
	"Your sign-in has ended. Changes made on this device are kept, and go through when you sign in again.";

export default function SignInScreen() {
	const lastEmail = useSessionStore((session) => session.email);
	const [{ email, sent }, setStep] = useState({ email: lastEmail ?? "", sent: false });
	const changeEmail = () => setStep({ email, sent: false });
	useBackButton(sent, changeEmail);
	return (
		<Welcome title="Porchlight" subtitle="The waitlist and floor map for walk-in restaurants.">
			<Notice tone="amber" message={lastEmail && EXPIRED} />
			{sent ? (
				<CodeStep email={email} onChangeEmail={changeEmail} />
			) : (
				<EmailStep email={email} onSent={(to) => setStep({ email: to, sent: true })} />
			)}
		</Welcome>
	);
}
