export { BoardScreen } from "./BoardScreen";
export { PostComposeScreen } from "./PostComposeScreen";
