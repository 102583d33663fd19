import { randomUUID } from "node:crypto";
import { DEMO_PASSWORD } from "../../../dev/seed/demoPeople";
import { seedDemoFacility } from "../../../dev/seed/seedDemoFacility";
import type { Device } from "../../browser/pages/Device";

/** Seeds a private copy of the demo facility and signs in to it. Ends on the class picker. */
export async function signInToDemoCopy(device: Device, loginId: string) {
  const facilityCode = `demo-${randomUUID().slice(0, 8)}`;
  await seedDemoFacility(new Date(), facilityCode);
  // The seeded posts trigger pushes, whose toasts would appear on arbitrary screens.
  await device.setFault("pushDenied", true);
  await device.submitCredentials({ facilityCode, loginId, password: DEMO_PASSWORD });
  await device.getButton("Robins").waitFor();
}
