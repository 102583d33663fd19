import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { formatAge } from "../../domain/time/timeText";
import { formatDate } from "../../domain/time/zonedTime";
import { useMissingDepartures } from "../../hooks/safety/useMissingDepartures";
import { useNow } from "../../hooks/useNow";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { MissingDepartureForm, type MissingDepartureFormProps } from "./MissingDepartureForm";

interface MissingDepartureBannerProps extends Pick<MissingDepartureFormProps, "onOpenDetail"> {
  classId: string;
}

/** Stays on Today until every earlier day of the class that has an arrival also has a departure. */
export function MissingDepartureBanner({ classId, onOpenDetail }: MissingDepartureBannerProps) {
  const { timezone } = useWorkspace().facility;
  const { rows, staleSince } = useMissingDepartures(classId);
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const [firstRow] = rows;
  if (isOpen && !firstRow) setIsOpen(false);
  if (!firstRow) return null;

  const message =
    rows.length === 1
      ? `${firstRow.name} was not stamped out on ${formatDate(firstRow.day.date, "ccc d LLL")}`
      : `${rows.length} departures were never stamped`;
  return (
    <>
      <Banner isInset tone="warning" icon={CircleAlert} message={message}>
        <Button
          variant="text"
          label="Correct"
          aria-label="Correct missing departures"
          onPress={() => setIsOpen(true)}
        />
      </Banner>
      {isOpen && (
        <Sheet title="When did they leave?" ignoresBackdrop onClose={() => setIsOpen(false)}>
          {staleSince && (
            <AppText color="secondaryText">
              Last update: {formatAge(staleSince, now, timezone)}. A colleague may have recorded some of these
              since.
            </AppText>
          )}
          {rows.map(({ ownDay }) => (
            <MissingDepartureForm
              key={ownDay.id}
              day={ownDay}
              onOpenDetail={(day) => {
                setIsOpen(false);
                onOpenDetail(day);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
