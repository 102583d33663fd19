import { useWorkspace } from "../../contexts/WorkspaceContext";

/** Returns a function from class ids to their names, in class order and separated by commas. */
export function useClassNames(): (...classIds: string[]) => string {
  const { classes } = useWorkspace();
  return (...classIds) =>
    classes
      .filter(({ id }) => classIds.includes(id))
      .map(({ name }) => name)
      .join(", ");
}
