/** Uses no-break spaces, because a number that wraps is easily misdialled. */
export function formatPhone(phone: string | null): string {
  return phone?.replaceAll(" ", "\u00A0") ?? "No phone number";
}
