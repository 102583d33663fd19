import type { Child } from "../../domain/office/child";
import type { StaffUser } from "../../domain/office/staff";
import type { LocalDate } from "../../domain/schemas";
import { formatDate } from "../../domain/time/zonedTime";
import type { PersonSummary } from "./PersonGrid";

/** The birth date tells two children with the same name apart. */
export function formatChildDetail({ birthDate }: Child, className: string): string {
  return [className, birthDate && formatDate(birthDate, "d LLL yyyy")].filter(Boolean).join(" · ");
}

export function buildChildSummary(child: Child, className: string, today: LocalDate): PersonSummary {
  const { name, photoPath, active, startDate, leaveDate } = child;
  const badges: PersonSummary["badges"] = [];
  if (child.allergies) badges.push({ label: "Allergy", tone: "danger" });
  if (active && child.guardianIds.length === 0) badges.push({ label: "No guardian", tone: "warning" });
  if (active && startDate && startDate > today)
    badges.push({ label: `Starts ${formatDate(startDate, "d LLL")}`, tone: "info" });
  if (leaveDate)
    badges.push({ label: `${active ? "Leaves" : "Left"} ${formatDate(leaveDate, "d LLL yyyy")}` });
  return { name, photoPath, detail: formatChildDetail(child, className), badges };
}

export function buildStaffSummary(staffUser: StaffUser, classNames: string): PersonSummary {
  const isAdmin = staffUser.role === "admin";
  const badges: PersonSummary["badges"] = [];
  if (isAdmin) badges.push({ label: "Admin", tone: "brand" });
  if (!staffUser.active) badges.push({ label: "Disabled", tone: "danger" });
  else if (staffUser.mustChangePassword) badges.push({ label: "Temporary password", tone: "warning" });
  const classText = isAdmin ? "All classes" : classNames || "No class";
  return { name: staffUser.displayName, detail: `${staffUser.loginId} · ${classText}`, badges };
}
