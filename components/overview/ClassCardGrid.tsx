import AlarmClock from "lucide-react-native/icons/alarm-clock";
import BookOpen from "lucide-react-native/icons/book-open";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SPACING } from "../../constants/theme";
import type { CountCategory } from "../../domain/attendance/attendanceCounts";
import type { ClassOverview } from "../../domain/overview/classOverview";
import { Badge } from "../ui/Badge";
import { List } from "../ui/List";
import { Row } from "../ui/Stack";
import { CARD_MARGIN, ClassCard } from "./ClassCard";
import { describeUnsentEntries } from "./listClassNotes";

const MIN_CARD_WIDTH = 360;

function FacilitySummary({ overviews }: { overviews: ClassOverview[] }) {
  const overdueCount = overviews.flatMap((overview) => overview.overdueChildren).length;
  const unsentCount = overviews.flatMap((overview) => overview.unsentRows).length;
  return (
    <Row wraps style={styles.summary}>
      <Badge
        label={`${overdueCount || "Nobody"} overdue`}
        tone={overdueCount > 0 ? "warning" : "success"}
        icon={AlarmClock}
      />
      <Badge
        label={describeUnsentEntries(unsentCount)}
        tone={unsentCount > 0 ? "brand" : "success"}
        icon={BookOpen}
      />
    </Row>
  );
}

interface ClassCardGridProps {
  overviews: ClassOverview[];
  namedCategory: CountCategory;
  onOpenClass(classId: string): void;
}

export function ClassCardGrid({ overviews, namedCategory, onOpenClass }: ClassCardGridProps) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <List
      data={overviews}
      numColumns={Math.max(1, Math.floor(width / (MIN_CARD_WIDTH * fontScale)))}
      keyExtractor={({ classRoom }) => classRoom.id}
      renderItem={({ item }) => (
        <ClassCard
          overview={item}
          namedCategory={namedCategory}
          onPress={() => onOpenClass(item.classRoom.id)}
        />
      )}
      ListHeaderComponent={<FacilitySummary overviews={overviews} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - CARD_MARGIN, paddingVertical: SPACING.small },
  summary: { margin: CARD_MARGIN },
});
