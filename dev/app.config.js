import root from "../app.json";

// The root's settings, without those whose pictures only a release needs.
const { icon, android, plugins, ...expo } = root.expo;

export default { ...expo, web: { ...expo.web, favicon: `../${expo.web.favicon}` } };
