// Only a browser has forms. See Form.web.jsx.
export { View as default } from "react-native";
