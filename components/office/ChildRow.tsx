import type { ReactNode } from "react";
import type { Child } from "../../domain/office/child";
import { useClassNames } from "../../hooks/office/useClassNames";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";
import { formatChildDetail } from "./personSummaries";

interface ChildRowProps {
  child: Child;
  /** Defaults to the child's class and birth date. */
  subtitle?: string;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ChildRow({ child, subtitle, ...rowProps }: ChildRowProps) {
  const getClassNames = useClassNames();
  return (
    <ListRow
      {...rowProps}
      title={child.name}
      subtitle={subtitle ?? formatChildDetail(child, getClassNames(child.classId))}
      leading={<Avatar name={child.name} photoPath={child.photoPath} size={40} />}
    />
  );
}
