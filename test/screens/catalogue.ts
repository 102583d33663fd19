import type { Tour } from "./tour";
import { tourAsDirector } from "./tours/director";
import { tourEmptyFacility } from "./tours/emptyFacility";
import { tourFailureStates } from "./tours/failureStates";
import { tourLongNames } from "./tours/longNames";
import { tourAsTeacher } from "./tours/teacher";

/** Every screen, main sheet and state. A screen added to a tour gets both its screenshots and its accessibility audit. */
export const TOURS: Record<string, Tour> = {
  teacher: tourAsTeacher,
  director: tourAsDirector,
  "empty-facility": tourEmptyFacility,
  "failure-states": tourFailureStates,
  "long-names": tourLongNames,
};
