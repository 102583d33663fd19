import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import type { SleepLogRow } from "../../domain/reports/sleepLogRow";
import { formatCount } from "../../domain/text";
import { formatDate } from "../../domain/time/zonedTime";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Row } from "../ui/Stack";

export function SleepLogCard({ row }: { row: SleepLogRow }) {
  const styles = useStyles();
  const badge =
    row.missedCount > 0 ? (
      <Badge label={`${row.missedCount} missed`} tone="danger" icon={CircleAlert} />
    ) : (
      <Badge label={formatCount(row.checkCount, "check")} tone="success" icon={CircleCheck} />
    );
  return (
    <Card title={row.name} accessory={badge} style={styles.card}>
      <AppText variant="caption" color="secondaryText">
        {formatDate(row.date, "ccc d LLL")} · {row.className} · {row.napText}
      </AppText>
      <Row wraps style={styles.events}>
        {row.events.map(({ isMissed, timeText, resultText, checkerName }, index) => (
          <View key={index} style={[styles.event, isMissed && styles.missedEvent]}>
            <AppText variant="captionStrong" tone={isMissed ? "danger" : undefined}>
              {timeText} · {resultText}
            </AppText>
            {checkerName !== null && (
              <AppText variant="caption" color="secondaryText">
                {checkerName}
              </AppText>
            )}
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: { gap: SPACING.small },
  events: { alignItems: "stretch", gap: 6 },
  event: {
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.small,
    backgroundColor: colors.fill,
  },
  missedEvent: { borderWidth: 1, borderColor: tones.danger.text, backgroundColor: tones.danger.fill },
}));
