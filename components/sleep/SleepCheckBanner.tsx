import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Moon from "lucide-react-native/icons/moon";
import { StyleSheet } from "react-native";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { ClassRoom } from "../../domain/office/classRoom";
import { getNextCheckTime } from "../../domain/sleep/sleepers";
import { formatDuration, formatTimeInZone } from "../../domain/time/timeText";
import { getMinutesBetween } from "../../domain/time/zonedTime";
import { useSleepers } from "../../hooks/sleep/useSleepers";
import { useNow } from "../../hooks/useNow";
import { getLoadedData } from "../../stores/loadState";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

interface SleepCheckBannerProps {
  classRoom: ClassRoom;
  onPress(): void;
}

function describeDueState(lateMinutes: number, dueTime: string) {
  if (lateMinutes > 0)
    return {
      text: `Sleep check ${formatDuration(lateMinutes)} late`,
      tone: "danger",
      icon: AlarmClock,
      variant: "danger",
    } as const;
  if (lateMinutes === 0)
    return { text: "Sleep check due now", tone: "warning", icon: AlarmClock, variant: "text" } as const;
  return { text: `Next sleep check ${dueTime}`, tone: "brand", icon: Moon, variant: "text" } as const;
}

function DueCheckBanner({
  classRoom,
  intervalMinutes,
  onPress,
}: SleepCheckBannerProps & { intervalMinutes: number }) {
  const { timezone } = useWorkspace().facility;
  const now = useNow();
  const sleepers = getLoadedData(useSleepers(classRoom.id)) ?? [];
  const dueAt = getNextCheckTime(sleepers, intervalMinutes);
  if (!dueAt) return null;
  const { text, tone, icon, variant } = describeDueState(
    getMinutesBetween(dueAt, now),
    formatTimeInZone(dueAt, timezone),
  );
  return (
    <Banner isInset tone={tone} icon={icon} message={`${text} · ${sleepers.length}\u00A0asleep`}>
      <Button
        variant={variant}
        label="Check"
        aria-label="Check sleepers"
        style={variant === "danger" && styles.solidButton}
        onPress={onPress}
      />
    </Banner>
  );
}

/** When the next sleep check is due. It draws nothing while nobody sleeps, and reads nothing for a class with no interval. */
export function SleepCheckBanner(props: SleepCheckBannerProps) {
  const intervalMinutes = props.classRoom.sleepCheckMinutes;
  return intervalMinutes === null ? null : <DueCheckBanner {...props} intervalMinutes={intervalMinutes} />;
}

const styles = StyleSheet.create({ solidButton: { marginVertical: 6, marginRight: -6 } });
