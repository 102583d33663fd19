export { RoomMealScreen } from "./RoomMealScreen";
export { RoomNapScreen } from "./RoomNapScreen";
export { RoomToiletingScreen } from "./RoomToiletingScreen";
export { SendAllScreen } from "./SendAllScreen";
