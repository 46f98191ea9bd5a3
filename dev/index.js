import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import App from "../app/App.jsx";
import ThemeProvider from "../components/ui/ThemeProvider.jsx";
import { connectBackend } from "../services/backendService.js";
import DevBar from "./DevBar.jsx";
import { createFakeBilling } from "./fakeBilling.js";
import { fakePush } from "./fakePush.js";

// The dev API runs on the machine that served this bundle.
const host = Constants.expoConfig.hostUri?.split(":")[0] ?? globalThis.location.hostname;
const api = connectBackend(`http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`);
const billing = createFakeBilling(api);

registerRootComponent(() => (
	<ThemeProvider>
		<DevBar api={api}>
			<App api={api} push={fakePush} billing={billing} />
		</DevBar>
	</ThemeProvider>
));
