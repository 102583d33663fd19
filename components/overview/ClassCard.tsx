import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";
import { MESSAGES } from "../../constants/messages";
import type { Tone } from "../../constants/theme";
import type { CountCategory } from "../../domain/attendance/attendanceCounts";
import type { ClassOverview } from "../../domain/overview/classOverview";
import { COUNT_LABELS } from "../attendance/CountPills";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ProgressBar } from "../ui/ProgressBar";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { listClassNotes } from "./listClassNotes";

export const CARD_MARGIN = 6;

const COUNT_TONES: [CountCategory, Tone][] = [
  ["present", "success"],
  ["absent", "danger"],
  ["departed", "info"],
  ["notYetArrived", "neutral"],
];

function listCountBadges({ rows, counts }: ClassOverview): { label: string; tone: Tone }[] {
  if (counts.expected === 0)
    return [{ label: rows.length === 0 ? MESSAGES.noChildren : "Nobody is expected today", tone: "neutral" }];
  return COUNT_TONES.filter(([category]) => counts[category] > 0).map(([category, tone]) => ({
    label: `${counts[category]} ${COUNT_LABELS[category].toLowerCase()}`,
    tone,
  }));
}

interface ClassCardProps {
  overview: ClassOverview;
  namedCategory: CountCategory;
  onPress(): void;
}

export function ClassCard({ overview, namedCategory, onPress }: ClassCardProps) {
  const { classRoom, counts } = overview;
  const arrivedCount = counts.present + counts.departed;
  const arrivedText = `${arrivedCount} of ${counts.expected} arrived`;
  const badges = listCountBadges(overview);
  const notes = listClassNotes(overview, namedCategory);
  const spokenParts = [
    classRoom.name,
    arrivedText,
    ...badges.map(({ label }) => label),
    ...notes.map(({ text }) => text),
  ];
  return (
    <Touchable aria-label={spokenParts.join(", ")} onPress={onPress} style={styles.touchable}>
      <Card style={styles.fill}>
        <Row>
          <AppText variant="heading" style={styles.name}>
            {classRoom.name}
          </AppText>
          <AppText variant="captionStrong" color="secondaryText">
            {arrivedText}
          </AppText>
          <Icon glyph={ChevronRight} color="secondaryText" />
        </Row>
        <ProgressBar label="Arrived" fraction={arrivedCount / Math.max(counts.expected, 1)} tone="success" />
        <Row wraps gap="tiny">
          {badges.map((badge) => (
            <Badge key={badge.tone} {...badge} />
          ))}
        </Row>
        {notes.map(({ text, tone, icon }) => (
          <Row key={text} style={styles.note}>
            <Icon glyph={icon} size={18} tone={tone} />
            <AppText variant="captionStrong" tone={tone}>
              {text}
            </AppText>
          </Row>
        ))}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { flexGrow: 1, margin: CARD_MARGIN },
  fill: { flexGrow: 1 },
  name: { flex: 1 },
  note: { alignItems: "flex-start" },
});
