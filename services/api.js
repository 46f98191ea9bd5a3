import { Refusal } from "@porchlight/domain/refusal.js";
import axios from "axios";

/** No answer came from our server. A captive portal's page or a proxy's error is not an answer. */
export class Unreachable extends Error {
	constructor() {
		super("Porchlight can't be reached. Check the connection and try again.");
	}
}

/** Calls resolve to the answer's body, and throw a Refusal (with its `status`) or Unreachable. */
export function createApi({ url, getToken, onSignedOut }) {
	// Long enough for the server to give up on a mail server first.
	const http = axios.create({ baseURL: url, timeout: 20_000 });

	async function request({ isAnswer = (data) => data && typeof data === "object", ...config }) {
		const token = getToken();
		const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...config.headers };
		const { data } = await http.request({ ...config, headers }).catch(({ response }) => {
			const { code, message, field } = response?.data?.error ?? {};
			if (typeof code !== "string" || !message) throw new Unreachable();
			if (code === "signed_out" && token === getToken()) onSignedOut();
			throw Object.assign(new Refusal(code, message, field), { status: response.status });
		});
		if (!isAnswer(data)) throw new Unreachable();
		return data;
	}

	const call = (method) => (path, data) => request({ method, url: path, data });
	return {
		url,
		getToken,
		request,
		get: call("get"),
		post: call("post"),
		patch: call("patch"),
		delete: call("delete"),
	};
}
