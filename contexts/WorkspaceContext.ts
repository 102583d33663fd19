import type { ClassRoom } from "../domain/office/classRoom";
import type { Facility } from "../domain/office/facility";
import type { StaffUser } from "../domain/office/staff";
import { createRequiredContext } from "./createRequiredContext";

/** The documents that every signed-in screen needs. They are loaded before any of those screens mounts. */
export interface Workspace {
  user: StaffUser;
  facility: Facility;
  /** Every class of the facility, in `sortOrder`. */
  classes: ClassRoom[];
}

export const [WorkspaceContext, useWorkspace] = createRequiredContext<Workspace>("WorkspaceContext");
