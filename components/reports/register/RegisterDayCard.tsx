import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { SPACING } from "../../../constants/theme";
import { MARK_TEXT, type RegisterDay } from "../../../domain/reports/register";
import { describeVisits } from "../../../domain/reports/reportText";
import { formatDuration } from "../../../domain/time/timeText";
import { formatDate } from "../../../domain/time/zonedTime";
import { createThemedStyles } from "../../../hooks/useActiveTheme";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Stack";
import { Touchable } from "../../ui/Touchable";
import { MARK_TONES } from "./markTones";

/** Pressing it opens the attendance detail, where the day can be corrected. */
export function RegisterDayCard({ day, onPress }: { day: RegisterDay; onPress(): void }) {
  const styles = useStyles();
  const isDepartureMissing = day.mark === "departureMissing";
  const { label } = MARK_TEXT[day.mark];
  return (
    <Touchable onPress={onPress}>
      <Card
        tone={isDepartureMissing ? "warning" : undefined}
        style={[styles.card, isDepartureMissing && styles.outlined]}
      >
        <Row>
          <AppText variant="name" style={styles.date}>
            {formatDate(day.date, "ccc d LLL")}
          </AppText>
          <Badge
            label={day.minutes > 0 ? `${label} · ${formatDuration(day.minutes)}` : label}
            tone={MARK_TONES[day.mark]}
            icon={isDepartureMissing ? CircleAlert : undefined}
          />
          <Icon glyph={ChevronRight} color="secondaryText" />
        </Row>
        {describeVisits(day).map((visit, index) => (
          <AppText key={index}>{visit}</AppText>
        ))}
        {day.absenceReason !== null && <AppText>{day.absenceReason}</AppText>}
        {day.recorderNames.length > 0 && (
          <AppText variant="caption" color="secondaryText">
            Recorded by {day.recorderNames.join(", ")}
          </AppText>
        )}
        {day.corrections.map((correction, index) => (
          <AppText key={index} variant="caption" tone="info">
            Correction: {correction}
          </AppText>
        ))}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  card: { gap: SPACING.tiny },
  outlined: { borderWidth: 2, borderColor: tones.warning.border },
  date: { flexGrow: 1 },
}));
