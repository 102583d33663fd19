import { randomUUID } from "node:crypto";
import { DEMO_PASSWORD } from "../../../dev/seed/demoPeople";
import { seedDemoFacility } from "../../../dev/seed/seedDemoFacility";
import type { Device } from "../../browser/pages/Device";

/** Just enough to reach the seeded drill. The emulator is shared, and slows down as it fills. */
const HISTORY_DAY_COUNT = 3;

/** Seeds a private copy of the demo facility and signs in to it. Ends on the class picker. */
export async function signInToDemoCopy(device: Device, loginId: string) {
  const facilityCode = `demo-${randomUUID().slice(0, 8)}`;
  await seedDemoFacility(new Date(), facilityCode, HISTORY_DAY_COUNT);
  // The seeded posts trigger pushes, whose toasts would appear on arbitrary screens.
  await device.setFault("pushDenied", true);
  await device.submitCredentials({ facilityCode, loginId, password: DEMO_PASSWORD });
  await device.getButton("Robins").waitFor();
}
