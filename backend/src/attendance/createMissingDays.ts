import { getFirestore, GrpcStatus } from "firebase-admin/firestore";
import { createAttendanceDay } from "../../../domain/attendance/attendanceDay";
import { childSchema, isChildEnrolled } from "../../../domain/office/child";
import type { Facility } from "../../../domain/office/facility";
import type { LocalDate } from "../../../domain/schemas";
import { getCollection, hasErrorCode, parseDocuments } from "../firestore";

/** Creates the attendance day on `date` for each enrolled child of the facility, or of `classId`, who has none. */
export async function createMissingDays(
  facility: Facility,
  date: LocalDate,
  classId?: string,
): Promise<void> {
  const activeChildren = getCollection(facility.id, "children").where("active", "==", true);
  const snapshot = await (classId ? activeChildren.where("classId", "==", classId) : activeChildren).get();
  const days = parseDocuments(childSchema, snapshot)
    .filter((child) => isChildEnrolled(child, date))
    .map((child) => createAttendanceDay(child, facility, date));

  // A batch would fail whole if one day existed, so each day is created singly.
  const writer = getFirestore().bulkWriter();
  const writes = days.map((day) =>
    writer.create(getCollection(facility.id, "attendance").doc(day.id), day).catch((error: unknown) => {
      if (!hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    }),
  );
  await Promise.all([...writes, writer.close()]);
}
