import { FacilityDayCache } from "../components/safety/FacilityDayCache";
import { UploadHandlers } from "./media/UploadHandlers";
import { PushListener } from "./push/PushListener";

/** Work that runs for the whole session, whatever the screen. It draws nothing. */
export function BackgroundTasks() {
  return (
    <>
      <FacilityDayCache />
      <UploadHandlers />
      <PushListener />
    </>
  );
}
