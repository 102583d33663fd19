import { formatReadRatio } from "../../domain/notices/describeNotice";
import type { ReadStatus, Recipient, UnreachedChild } from "../../domain/notices/readStatus";
import { formatCount } from "../../domain/text";

export type ReadStatusRow = { key: string } & (
  | { type: "heading"; title: string; detail: string }
  | { type: "child"; unreachedChild: UnreachedChild }
  | { type: "expander"; childCount: number }
  | { type: "allReached" }
  | { type: "recipient"; recipient: Recipient; className: string }
);

/** Children beyond `maxChildCount` wait behind a button, so that the classes below stay within reach. */
export function buildUnreachedRows(
  { unreachedChildren, classes }: ReadStatus,
  maxChildCount: number,
): ReadStatusRow[] {
  const childCount = unreachedChildren.length;
  if (childCount === 0) return classes.length > 0 ? [{ key: "allReached", type: "allReached" }] : [];

  const rows: ReadStatusRow[] = [
    {
      key: "unreached",
      type: "heading",
      title: "No parent has read it",
      detail: formatCount(childCount, "child", "children"),
    },
  ];
  for (const unreachedChild of unreachedChildren.slice(0, maxChildCount))
    rows.push({ key: `child/${unreachedChild.child.id}`, type: "child", unreachedChild });
  if (childCount > maxChildCount) rows.push({ key: "expander", type: "expander", childCount });
  return rows;
}

export function buildClassRows({ classes }: ReadStatus): ReadStatusRow[] {
  const rows: ReadStatusRow[] = [];
  for (const { classRoom, unread, read } of classes) {
    const detail = formatReadRatio({ readCount: read.length, audienceCount: read.length + unread.length });
    rows.push({ key: `class/${classRoom.id}`, type: "heading", title: classRoom.name, detail });
    for (const recipient of [...unread, ...read])
      rows.push({
        key: `class/${classRoom.id}/${recipient.id}`,
        type: "recipient",
        recipient,
        className: classRoom.name,
      });
  }
  return rows;
}
