// The native root view intercepts touches for gesture handlers. A browser needs no such root.
export { View as GestureRoot } from "react-native";
