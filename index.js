import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import App from "./app/App.jsx";
import { askForLicenseKey } from "./components/settings/LicenseKeySheet.jsx";
import { connectBackend } from "./services/backendService.js";
import { createBilling } from "./services/billingService.js";
import { devicePush } from "./services/pushService";

const api = connectBackend(Platform.OS === "web" ? undefined : process.env.EXPO_PUBLIC_API_URL);
const billing = createBilling(api, askForLicenseKey);

registerRootComponent(() => <App api={api} push={devicePush} billing={billing} />);
