import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import getPort, { portNumbers } from "get-port";
import { runCommand, stopOnSignal } from "../server/command.js";
import { startDevServer } from "./server.js";

const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
const firstFreePort = (from) => getPort({ port: portNumbers(from, from + 50) });

await runCommand(async (env) => {
	const apiPort = env.PORT || String(await firstFreePort(3000));
	const appPort = await firstFreePort(8081);
	const server = await startDevServer({ host: env.HOST || "127.0.0.1", apiPort, appPort });

	const expo = spawn(
		process.execPath,
		[expoCli, "start", "dev", "--port", appPort, env.HOST ? "--lan" : "--localhost"],
		{
			env: {
				EXPO_OFFLINE: "1",
				EXPO_UNSTABLE_HEADLESS: "1",
				EXPO_NO_TELEMETRY: "1",
				...env,
				EXPO_PUBLIC_DEV_API_PORT: apiPort,
			},
			stdio: ["ignore", "pipe", "inherit"],
		},
	);
	const stopped = once(expo, "exit").then(server.stop);
	stopOnSignal(() => {
		expo.kill();
		return stopped;
	});

	// Expo's own greeting names addresses too, so its output shows only from the moment it is ready.
	expo.stdout.on("data", function greetWhenReady(chunk) {
		if (!String(chunk).includes("Waiting on")) return;
		console.log(`\nPorchlight is running. Open http://localhost:${appPort}\n`);
		expo.stdout.off("data", greetWhenReady).pipe(process.stdout);
	});
	await stopped;
});
