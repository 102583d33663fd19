import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { isFacilityOpen } from "../../domain/office/facility";
import type { LocalDate } from "../../domain/schemas";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

interface ClosedDayBannerProps {
  date: LocalDate;
  isToday: boolean;
  onOpenCalendar(): void;
}

/** Renders nothing when the facility is open on `date`. */
export function ClosedDayBanner({ date, isToday, onOpenCalendar }: ClosedDayBannerProps) {
  const { facility, user } = useWorkspace();
  if (isFacilityOpen(facility, date)) return null;
  return (
    <Banner
      isInset
      tone="info"
      icon={CalendarOff}
      message={`${facility.name} ${isToday ? "is closed today" : "was closed on this day"}.`}
    >
      {isToday && user.role === "admin" && (
        <Button label="Opening days" variant="text" onPress={onOpenCalendar} />
      )}
    </Banner>
  );
}
