import { View } from "react-native";

const stayOnPage = (event) => event.preventDefault();
const neverPost = (form) => form?.addEventListener("submit", stayOnPage);

/** Outside a form, a browser's autofill reads the whole page each time that a field takes the focus. */
export default function Form(props) {
	return <View ref={neverPost} role="form" {...props} />;
}
