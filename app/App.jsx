import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useMemo, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CrashGuard from "../components/shell/CrashGuard.jsx";
import { ServicesContext } from "../hooks/useServices.js";
import { useTheme } from "../hooks/useTheme.js";
import Entrance from "./Entrance.jsx";

// With no connection these should fail and say so, not wait silently for one.
const FAIL_FAST = { networkMode: "always", retry: false };

/** The whole app. An entry point hands in the `api`, `push` and `billing` that it runs on. */
export default function App({ api, push, billing }) {
	const services = useMemo(() => ({ api, push, billing }), [api, push, billing]);
	const [queryClient] = useState(
		() => new QueryClient({ defaultOptions: { queries: FAIL_FAST, mutations: FAIL_FAST } }),
	);
	const { scheme, color } = useTheme();
	return (
		<GestureHandlerRootView style={{ flex: 1, backgroundColor: color.page }}>
			<SafeAreaProvider>
				<ServicesContext value={services}>
					<QueryClientProvider client={queryClient}>
						<StatusBar style={scheme === "dark" ? "light" : "dark"} />
						<CrashGuard>
							<Entrance />
						</CrashGuard>
					</QueryClientProvider>
				</ServicesContext>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
