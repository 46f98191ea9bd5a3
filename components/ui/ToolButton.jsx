import { useLayout } from "../../hooks/useLayout.js";
import Button from "./Button.jsx";
import IconButton from "./IconButton.jsx";

/** A toolbar's button, which drops its word on a phone. With `on` it is a toggle. */
export default function ToolButton({ on, ...props }) {
	const Component = useLayout().isPhone ? IconButton : Button;
	return <Component aria-pressed={on} tone={on ? "amber" : undefined} {...props} />;
}
