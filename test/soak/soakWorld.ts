import { deleteApp } from "firebase/app";
import { prepareFacilityDay } from "../../backend/src/attendance/midnightJob";
import { readFacility } from "../../backend/src/firestore";
import { buildDayEnds } from "../../domain/office/facility";
import type { RollCall } from "../../domain/safety/rollCall";
import { addDays } from "../../domain/time/zonedTime";
import { createSignedInClient } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";
import { createLedger } from "./ledger";
import { createSoakDevice } from "./soakDevice";

const CHILDREN_PER_CLASS = 12;
const DEVICES_PER_CLASS = 3;

/** A zone in which it is now between 22:00 and 23:00, and one two hours ahead of it. */
function findZonesAroundMidnight() {
  const offsetHours = ((22 - new Date().getUTCHours() + 12) % 24) - 12;
  // The Etc zones invert the sign.
  return [offsetHours, offsetHours + 2].map((hours) => `Etc/GMT${hours > 0 ? "-" : "+"}${Math.abs(hours)}`);
}

/** A facility of its own, with two teachers to a device and several devices to a class. */
export async function createSoakWorld(deviceCount: number) {
  const [eveningZone, nextDayZone] = findZonesAroundMidnight();
  const classCount = Math.max(2, Math.floor(deviceCount / DEVICES_PER_CLASS));
  const classIds = Array.from({ length: classCount }, (_, index) => `class-${index}`);
  const teachersByDevice = Array.from({ length: deviceCount }, (_, index) =>
    ["early", "late"].map((shift) => ({
      loginId: `${shift}-${index}`,
      displayName: `Teacher ${shift} ${index}`,
      classIds: [classIds[index % classCount]],
    })),
  );
  const children = Array.from({ length: classCount * CHILDREN_PER_CLASS }, (_, index) => ({
    id: `child-${index}`,
    name: `Child ${index}`,
    classId: classIds[index % classCount],
  }));
  const facility = await createTestFacility({
    facility: { timezone: eveningZone },
    classes: classIds.map((id) => ({ id, name: id })),
    staff: [
      ...teachersByDevice.flat(),
      { loginId: "admin", displayName: "Admin", classIds: [], role: "admin" },
    ],
    guardians: [],
    children,
  });

  const ledger = createLedger();
  const devices = await Promise.all(
    teachersByDevice.map(async (teachers) =>
      createSoakDevice(
        await Promise.all(teachers.map(({ loginId }) => facility.getCredentials(loginId))),
        ledger,
      ),
    ),
  );
  const adminClient = await createSignedInClient(facility, "admin");

  return {
    facility,
    dates: [facility.today, addDays(facility.today, 1)],
    classIds,
    teachers: teachersByDevice.flat(),
    children,
    devices,
    adminClient,
    ledger,
    /** Sends bypass the queue, so the end of the run waits for these. */
    sendRequests: [] as Promise<void>[],
    latestRollCallsByUid: new Map<string, RollCall>(),

    /** The emulators' clock cannot be moved, so midnight comes by moving the facility to a zone that has passed it. */
    async passMidnight() {
      await facility.reference.update({
        timezone: nextDayZone,
        dayEnds: buildDayEnds(facility.today, nextDayZone),
      });
      facility.timezone = nextDayZone;
    },

    runMidnightJob: async () => prepareFacilityDay(await readFacility(facility.id), new Date()),

    close: () =>
      Promise.all([...devices.map((device) => device.getApp().kill()), deleteApp(adminClient.auth.app)]),
  };
}

export type SoakWorld = Awaited<ReturnType<typeof createSoakWorld>>;
