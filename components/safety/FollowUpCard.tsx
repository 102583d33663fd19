import PhoneCall from "lucide-react-native/icons/phone-call";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import {
  findLatestCall,
  getLatePickupMinutes,
  getOverdueMinutes,
} from "../../domain/attendance/attendanceFlags";
import type { Child } from "../../domain/office/child";
import type { Contact } from "../../domain/safety/contacts";
import { formatTimeInZone } from "../../domain/time/timeText";
import { useContacts } from "../../hooks/safety/useContacts";
import { useNow, useToday } from "../../hooks/useNow";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ContactRow } from "./ContactRow";

interface FollowUpCardProps {
  child: Child;
  day: AttendanceDay;
  onLogCall(contact: Contact): void;
}

/** Offers a call home while the child is overdue or their pick-up is late, and otherwise renders nothing. */
export function FollowUpCard({ child, day, onLogCall }: FollowUpCardProps) {
  const { timezone } = useWorkspace().facility;
  const { allowedContacts, guardianNotice } = useContacts(child);
  const now = useNow();
  const isToday = useToday() === day.date;
  const lateMinutes = getOverdueMinutes(day, now, timezone) ?? getLatePickupMinutes(day, now, timezone);
  if (!isToday || lateMinutes === null) return null;

  const latestCall = findLatestCall(day);
  return (
    <Card title="Call a guardian" icon={PhoneCall} tone="warning">
      {latestCall && (
        <AppText variant="captionStrong" tone="warning">
          {formatTimeInZone(latestCall.at, timezone)} · {latestCall.change}
        </AppText>
      )}
      {allowedContacts.map((contact) => (
        <ContactRow
          key={contact.key}
          contact={contact}
          onCall={() => onLogCall(contact)}
          accessory={
            <Button
              variant="text"
              label="Log call"
              aria-label={`Log call to ${contact.name}`}
              onPress={() => onLogCall(contact)}
            />
          }
        />
      ))}
      {guardianNotice !== null && <AppText color="secondaryText">{guardianNotice}</AppText>}
    </Card>
  );
}
