import { classifyHeading, findChildField, isNameHeading } from "./headings";
import type { TableRow } from "./tables";

const NAME_SUBHEADING_PATTERN = /^((first|last|full|given|family|fore|sur)[ _]?)?name$|^(first|last)$/i;
const LABEL_SUFFIX_PATTERN = /\s*(details|info(rmation)?)$/i;

function isGuardianHeading(heading: string): boolean {
  return classifyHeading(heading)?.subject === "guardian";
}

/** True for "Name" or "Phone", which can be anyone's, and false for "Class". */
function isPersonalField(subheading: string): boolean {
  return isGuardianHeading(`Parent ${subheading}`);
}

/** True for "Mother" above "Name", and for "Child" above "First name". */
function startsPersonGroup(label: string, subheading: string): boolean {
  if (!NAME_SUBHEADING_PATTERN.test(subheading)) return false;
  return (
    isGuardianHeading(label) || (findChildField(label) === "name" && findChildField(subheading) !== "name")
  );
}

/** A label spans the columns up to the next label, as its merged cell did. Null when `upper` is not a row of labels. */
function joinHeadings(upper: string[], lower: string[]): string[] | null {
  const getLabel = (index: number) => (upper[index] ?? "").replace(LABEL_SUFFIX_PATTERN, "");
  if (!lower.some((cell, index) => startsPersonGroup(getLabel(index), cell))) return null;

  let label = "";
  const headings = Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    label = getLabel(index) || label;
    const subheading = lower[index];
    if (!subheading) return upper[index] ?? "";
    const needsLabel = label !== "" && !findChildField(label) && isPersonalField(subheading);
    return needsLabel ? `${label} ${subheading}` : subheading;
  });
  return headings.some(isNameHeading) ? headings : null;
}

/** Joins headings that span two rows, so that "Name" under "Mother" is not read as the child's. */
export function joinGroupedHeadings(rows: TableRow[]): TableRow[] {
  const joinedRows: TableRow[] = [];
  for (const { row, cells } of rows) {
    const previous = joinedRows.at(-1);
    const headings = previous?.row === row - 1 ? joinHeadings(previous.cells, cells) : null;
    if (headings) joinedRows.pop();
    joinedRows.push({ row, cells: headings ?? cells });
  }
  return joinedRows;
}
