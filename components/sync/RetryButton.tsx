import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import type { Refusal } from "../../domain/outcome";
import type { Action } from "../../domain/queue/action";
import { useToday } from "../../hooks/useNow";
import { Button } from "../ui/Button";

export function RetryButton({ action, refusal }: { action: Action; refusal: Refusal }) {
  const { clock } = useServices();
  const { queue } = useSession();
  const today = useToday();
  if (refusal.type !== "clock") return <Button label="Retry" onPress={() => queue.retryAction(action.id)} />;
  // A clock that was past midnight aimed the action at the record of a day that has not begun.
  if ("date" in action && action.date > today) return null;
  return <Button label="Save anyway" onPress={() => queue.restampAction(action.id, clock.getNow())} />;
}
