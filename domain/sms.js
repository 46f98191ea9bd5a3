// The GSM 03.38 alphabet. One character outside it cuts a segment from 160 characters to 70.
const GSM =
	/^[A-Za-z0-9 \n\r@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ!"#¤%&'()*+,\-./:;<=>?¡ÄÖÑÜ§¿äöñüà^{}\\[~\]|€]*$/;
const GSM_DOUBLE_WIDTH = /[\^{}\\[~\]|€]/g;

export const isGsm = (body) => GSM.test(body);

/** Tablets type curly quotes and long dashes, which the GSM alphabet lacks. */
export const straighten = (body) =>
	body.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/[–—]/g, "-").replace(/…/g, "...");

export function countSegments(body) {
	const [length, single, joined] = isGsm(body)
		? [body.replace(GSM_DOUBLE_WIDTH, "..").length, 160, 153]
		: [body.length, 70, 67];
	return length <= single ? 1 : Math.ceil(length / joined);
}
