import { ChildEditor } from "../../components/office/children/ChildEditor";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { useStoredChild } from "../../hooks/office/useStoredChild";
import { useStableCallback } from "../../hooks/useStableCallback";
import type { StackScreenProps } from "../navigation/routeTypes";

function ChildLoader({ childId, onClose }: { childId: string; onClose(): void }) {
  const state = useStoredChild(childId);
  if (state.status === "ready")
    return <ChildEditor childId={childId} stored={state.data} onClose={onClose} />;
  return (
    <Screen title="Child">
      <Loaded state={state}>{() => null}</Loaded>
    </Screen>
  );
}

/** Adds a child when no document has `childId` yet. */
export function OfficeChildScreen({ route, navigation }: StackScreenProps<"OfficeChild">) {
  const { childId } = route.params;
  const closeScreen = useStableCallback(() => navigation.goBack());
  return <ChildLoader key={childId} childId={childId} onClose={closeScreen} />;
}
