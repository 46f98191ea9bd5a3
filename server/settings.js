import { COUNTRIES } from "@porchlight/domain/phone.js";
import express from "express";
import { z } from "zod/v3";
import { SetupError } from "./command.js";

const text = z.string();
const commaList = text.transform((value) => value.split(/[\s,]+/).filter(Boolean));
const address = (...protocols) =>
	text.refine((value) => protocols.includes(new URL(value).protocol));
const fields = text.transform((value) => JSON.parse(value)).pipe(z.record(z.coerce.string()));
const fieldNames = (count) => commaList.pipe(z.array(text).length(count));

// Express throws on an address that it cannot read.
const proxies = text
	.transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
	.refine((value) => express().set("trust proxy", value));

export const SETTINGS = {
	DATABASE_URL: address("mysql:")
		.refine((value) => new URL(value).pathname.length > 1)
		.describe("an address like mysql://user:password@host:3306/porchlight"),
	PORT: z.coerce.number().int().min(1).max(65535).describe("the port to listen on"),
	HOST: text.describe("the address to listen on, such as 127.0.0.1"),
	PUBLIC_URL: address("http:", "https:")
		.refine((value) => new URL(value).pathname === "/")
		.transform((value) => new URL(value).origin)
		.describe("where guests reach this server, with no path, such as https://wait.example.com"),
	APP_SECRET: text.min(32).describe("32 or more random characters"),
	SMTP_URL: address("smtp:", "smtps:").describe("an address like smtp://user:password@host:587"),
	MAIL_FROM: text.includes("@").describe("the address that sign-in mail comes from"),
	SMS_URL: address("http:", "https:").describe("the text gateway's http or https address"),
	SMS_AUTHORIZATION: text.optional(),
	SMS_WEBHOOK_SECRET: text.describe("the secret that the gateway sends with replies and reports"),
	SMS_COUNTRIES: text
		.toUpperCase()
		.pipe(commaList)
		.pipe(z.array(z.enum(COUNTRIES)).nonempty())
		.describe("the countries that texts may go to, such as US,CA"),
	SMS_DAILY_LIMIT: z.coerce.number().int().min(0).default(5000).describe("a whole number"),
	SMS_ENCODING: z.enum(["json", "form", "query"]).default("json").describe("json, form or query"),
	SMS_FIELDS: fields.default('{"to":"{to}","body":"{body}"}').describe("a JSON object"),
	SMS_UNICODE_FIELDS: fields.default("{}").describe("a JSON object"),
	SMS_ID_FIELD: text.default("id"),
	SMS_INBOUND_FIELDS: fieldNames(3)
		.default("from,body,id")
		.describe("three names, like from,body,id"),
	SMS_REPORT_FIELDS: fieldNames(2).default("id,status").describe("two names, like id,status"),
	SALES_CONTACT: text.optional(),
	TRUST_PROXY: proxies
		.optional()
		.describe("how many proxies stand in front of the server, or their addresses"),
};

/** Reads the given settings from the environment, or names every one that is missing or malformed. */
export function readSettings(schemas, env) {
	const settings = {};
	const problems = [];
	for (const [name, schema] of Object.entries(schemas)) {
		const value = env[name]?.trim() || undefined;
		// Behind a proxy that is not trusted, every caller would share one rate limit.
		const isNeeded = name === "TRUST_PROXY" && settings.PUBLIC_URL?.startsWith("https:");
		try {
			settings[name] = (isNeeded ? text.pipe(schema) : schema).parse(value);
		} catch {
			problems.push(
				`${name} is ${value ? "malformed" : "missing"}: set it to ${schema.description}.`,
			);
		}
	}
	if (problems.length) throw new SetupError(problems.join("\n"));
	return settings;
}
