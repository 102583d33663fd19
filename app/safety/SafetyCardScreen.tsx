import UserRound from "lucide-react-native/icons/user-round";
import { SafetyCard } from "../../components/safety/SafetyCard";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { useChild } from "../../hooks/safety/useChild";
import type { StackScreenProps } from "../navigation/routeTypes";

export function SafetyCardScreen({ route }: StackScreenProps<"SafetyCard">) {
  const childState = useChild(route.params.childId);
  return (
    <Screen title="Safety card">
      <Loaded state={childState}>
        {(child) =>
          child ? (
            <SafetyCard child={child} />
          ) : (
            <EmptyState
              icon={UserRound}
              title="This child was not found"
              message="They may have left the facility. Go back to see who is here."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
