import ChevronRight from "lucide-react-native/icons/chevron-right";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ComponentProps } from "react";
import { useWindowDimensions, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { List } from "../ui/List";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

const MIN_COLUMN_WIDTH = 360;

export interface PersonSummary {
  name: string;
  detail: string;
  photoPath?: string | null;
  badges: ComponentProps<typeof Badge>[];
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
}

function PersonRow({
  name,
  detail,
  photoPath,
  badges,
  isSelected,
  onPress,
}: PersonSummary & { onPress(): void }) {
  const styles = useStyles();
  const isCheckbox = isSelected !== undefined;
  const checkboxGlyph = isSelected ? SquareCheck : Square;
  return (
    <View style={styles.cell}>
      <Touchable
        role={isCheckbox ? "checkbox" : "button"}
        aria-checked={isSelected}
        aria-label={[name, detail, ...badges.map(({ label }) => label)].join(", ")}
        onPress={() => onPress()}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <Avatar name={name} photoPath={photoPath} />
        <Column gap="none" fills>
          <AppText variant="name">{name}</AppText>
          <Row wraps style={styles.details}>
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        </Column>
        <Icon
          glyph={isCheckbox ? checkboxGlyph : ChevronRight}
          color={isSelected ? "primary" : "secondaryText"}
        />
      </Touchable>
    </View>
  );
}

interface PersonGridProps<TPerson> {
  people: readonly TPerson[];
  getSummary(person: TPerson): PersonSummary;
  onPress(person: TPerson): void;
}

/** A list of children or staff, in as many columns as fit. */
export function PersonGrid<TPerson extends { id: string }>({
  people,
  getSummary,
  onPress,
}: PersonGridProps<TPerson>) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  return (
    <List
      key={columnCount}
      data={people}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      // Anchoring on a visible row would scroll the first results of a search out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <PersonRow {...getSummary(item)} onPress={() => onPress(item)} />}
    />
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  content: { padding: SPACING.medium },
  cell: { flexGrow: 1, padding: SPACING.tiny },
  row: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    padding: 10,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  selectedRow: { borderColor: colors.primary },
  details: { minHeight: 24, alignContent: "center", rowGap: 2 },
}));
