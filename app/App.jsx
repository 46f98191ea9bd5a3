import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import CrashGuard from "../components/shell/CrashGuard.jsx";
import ThemeProvider from "../components/ui/ThemeProvider.jsx";
import { ServicesContext } from "../hooks/useServices.js";
import Entrance from "./Entrance.jsx";
import Window from "./Window.jsx";

// With no connection these should fail and say so, not wait silently for one.
const FAIL_FAST = { networkMode: "always", retry: false };

/** The whole app. An entry point hands in the `api`, `push` and `billing` that it runs on. */
export default function App({ api, push, billing }) {
	const services = useMemo(() => ({ api, push, billing }), [api, push, billing]);
	const [queryClient] = useState(
		() => new QueryClient({ defaultOptions: { queries: FAIL_FAST, mutations: FAIL_FAST } }),
	);
	return (
		<ThemeProvider>
			<Window>
				<ServicesContext value={services}>
					<QueryClientProvider client={queryClient}>
						<CrashGuard>
							<Entrance />
						</CrashGuard>
					</QueryClientProvider>
				</ServicesContext>
			</Window>
		</ThemeProvider>
	);
}
