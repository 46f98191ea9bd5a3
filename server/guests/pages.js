import { fileURLToPath } from "node:url";
import { Refusal } from "@porchlight/domain/refusal.js";
import { guestPagePath } from "@porchlight/domain/templates.js";
import { Eta } from "eta";
import { Router } from "express";
import { contentSecurityPolicy } from "helmet";
import QRCode from "qrcode";
import { isDatabaseAway } from "../database/errors.js";
import { lastHeardFrom, partyByLink, snapshotBySlug } from "./lookups.js";
import { partyView, restaurantView } from "./viewModels.js";

const views = fileURLToPath(new URL("views", import.meta.url));
const eta = new Eta({ views, cache: true, rmWhitespace: true, autoTrim: false });
const PAGE_COLOR = "#0C0F17";

const SELF = ["'self'"];
const NONE = ["'none'"];
const strictPolicy = contentSecurityPolicy({
	useDefaults: false,
	directives: {
		defaultSrc: NONE,
		scriptSrc: SELF,
		styleSrc: SELF,
		imgSrc: SELF,
		connectSrc: SELF,
		manifestSrc: SELF,
		formAction: NONE,
		baseUri: NONE,
		frameAncestors: NONE,
	},
});

const render = (view, data) => eta.render(view, { ...data, pageColor: PAGE_COLOR });

function showProblem(error, _request, response, next) {
	if (error instanceof Refusal)
		return response.status(404).send(render("problem", { message: error.message }));
	if (!isDatabaseAway(error)) return next(error);
	return response
		.status(503)
		.send(
			render("problem", { message: "We can't show the list right now. Try again in a moment." }),
		);
}

export function guestPages(services) {
	const router = Router();

	const timesFor = async ({ restaurant }) => ({
		now: services.now(),
		asOf: await lastHeardFrom(services, restaurant),
	});

	router.get("/r/:slug", strictPolicy, async ({ params }, response) => {
		const snapshot = await snapshotBySlug(services, params.slug);
		response.send(render("restaurant", restaurantView(snapshot, await timesFor(snapshot))));
	});

	router.get("/p/:token", strictPolicy, async ({ params }, response) => {
		const { snapshot, party } = await partyByLink(services, params.token);
		response.set("X-Robots-Tag", "noindex");
		response.send(render("party", partyView(snapshot, party, await timesFor(snapshot))));
	});

	router.get("/r/:slug/sign", strictPolicy, async ({ params }, response) => {
		const { restaurant, publicUrl } = await snapshotBySlug(services, params.slug);
		const link = publicUrl + guestPagePath(restaurant);
		const qrCode = await QRCode.toString(link, { type: "svg" });
		response.send(render("sign", { restaurantName: restaurant.name, link, qrCode }));
	});

	router.get("/r/:slug/manifest", async ({ params }, response) => {
		const { restaurant } = await snapshotBySlug(services, params.slug);
		response.type("application/manifest+json").json({
			name: restaurant.name,
			start_url: guestPagePath(restaurant),
			scope: "/",
			display: "standalone",
			background_color: PAGE_COLOR,
			theme_color: PAGE_COLOR,
			icons: [{ src: "/guest/icon.png", sizes: "192x192", type: "image/png" }],
		});
	});

	router.use(["/r", "/p"], showProblem);
	return router;
}
