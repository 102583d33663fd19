export { BookScreen } from "./BookScreen";
export { ChildDayEntryScreen } from "./ChildDayEntryScreen";
