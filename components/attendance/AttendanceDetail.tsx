import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { AttendanceRow } from "../../domain/attendance/attendanceRows";
import { useIsTablet } from "../../hooks/useIsTablet";
import { FollowUpCard } from "../safety/FollowUpCard";
import { CareCards, ContactCards } from "../safety/SafetyCard";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { CardColumns } from "../ui/CardColumns";
import { ScrollContent } from "../ui/ScrollContent";
import { HistoryCard } from "./HistoryCard";
import { buildAbsenceForm, buildCallForm, buildPickupNoteForm, buildTimeForm } from "./intentForms";
import { IntentSheet, type IntentForm } from "./IntentSheet";
import { StatusCard } from "./StatusCard";
import { SyncProblemCards } from "./SyncProblemCards";
import { TimesCard } from "./TimesCard";

/** A tablet shows the child's safety card beside their day. */
export function AttendanceDetail({ row }: { row: AttendanceRow }) {
  const { timezone } = useWorkspace().facility;
  const isTablet = useIsTablet();
  const [form, setForm] = useState<IntentForm | null>(null);
  const day = row.ownDay;
  const noteVerb = day.pickupNote ? "Edit" : "Add";
  const dayCards = (
    <>
      <SyncProblemCards row={row} />
      <StatusCard row={row} onMarkAbsent={() => setForm(buildAbsenceForm(day))} />
      {row.child && (
        <FollowUpCard
          child={row.child}
          day={row.day}
          onLogCall={(contact) => setForm(buildCallForm(row.day, contact))}
        />
      )}
      <TimesCard
        day={day}
        timezone={timezone}
        onEdit={(visitIndex, event) => setForm(buildTimeForm(day, visitIndex, event, timezone))}
      />
      <Card
        title="Pick-up note"
        icon={UserRound}
        accessory={
          <Button
            variant="text"
            label={noteVerb}
            aria-label={`${noteVerb} pick-up note`}
            onPress={() => setForm(buildPickupNoteForm(day))}
          />
        }
      >
        {day.pickupNote !== null && <AppText>{day.pickupNote}</AppText>}
      </Card>
      <HistoryCard day={day} timezone={timezone} />
    </>
  );
  const safetyCards = isTablet && row.child && (
    <>
      <CareCards child={row.child} />
      <ContactCards child={row.child} />
    </>
  );
  return (
    <>
      {safetyCards ? (
        <CardColumns first={dayCards} second={safetyCards} />
      ) : (
        <ScrollContent>{dayCards}</ScrollContent>
      )}
      {form && <IntentSheet day={day} form={form} onClose={() => setForm(null)} />}
    </>
  );
}
