import { Component } from "react";
import Button from "../ui/Button.jsx";
import EmptyState from "../ui/EmptyState.jsx";
import Screen from "../ui/Screen.jsx";

/** Offers a way back in place of a blank screen, if drawing ever throws. */
export default class CrashGuard extends Component {
	state = { crashed: false };

	static getDerivedStateFromError() {
		return { crashed: true };
	}

	render() {
		if (!this.state.crashed) return this.props.children;
		return (
			<Screen>
				<EmptyState
					icon="warning-outline"
					title="Something went wrong"
					body="Your list and your changes are saved on this device."
				>
					<Button
						main
						label="Reopen Porchlight"
						onPress={() => this.setState({ crashed: false })}
					/>
				</EmptyState>
			</Screen>
		);
	}
}
