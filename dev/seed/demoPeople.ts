import type { StaffUser } from "../../domain/office/staff";

export const DEMO_FACILITY_CODE = "maple-lane";
export const DEMO_PASSWORD = "plumlet-demo";

export const DEMO_STAFF: Pick<StaffUser, "loginId" | "displayName" | "role" | "classIds">[] = [
  { loginId: "noor", displayName: "Noor Haddad", role: "staff", classIds: ["robins", "wrens"] },
  { loginId: "sam", displayName: "Sam Pereira", role: "staff", classIds: ["robins"] },
  { loginId: "wanda", displayName: "Wanda Kowal", role: "staff", classIds: ["wrens"] },
  { loginId: "theo", displayName: "Theo Adeyemi", role: "staff", classIds: ["larks"] },
  { loginId: "priya", displayName: "Priya Nair", role: "staff", classIds: ["finches"] },
  { loginId: "june", displayName: "June Calloway", role: "staff", classIds: ["larks", "finches"] },
  { loginId: "maria", displayName: "Maria Santos", role: "admin", classIds: [] },
];
