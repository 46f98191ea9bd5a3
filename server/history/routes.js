import { oneOf, record } from "@porchlight/domain/fields.js";
import { parseInput } from "@porchlight/domain/refusal.js";
import { REPORT_RANGES } from "@porchlight/domain/stats.js";
import { Router } from "express";
import { RESTAURANT } from "../http/guards.js";
import { reportOn } from "./report.js";

const range = record({ days: oneOf(REPORT_RANGES.map(String)).default("7").transform(Number) });

export const historyRoutes = ({ allow, ...services }) =>
	Router().get(`${RESTAURANT}/stats`, allow("manager"), async ({ caller, query }, response) => {
		response.json(await reportOn(services, caller.restaurantId, parseInput(range, query).days));
	});
