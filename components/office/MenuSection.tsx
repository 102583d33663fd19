import { useWindowDimensions, View } from "react-native";
import { RADIUS, SPACING, type Tone } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import type { IconGlyph } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Column } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

const CELL_PADDING = 5;

export interface MenuItem<TRoute> {
  route: TRoute;
  title: string;
  description: string;
  icon: IconGlyph;
  tone?: Tone;
}

interface MenuSectionProps<TRoute> {
  title: string;
  items: readonly MenuItem<TRoute>[];
  onOpen(route: TRoute): void;
}

function getColumnCount(scaledWidth: number): number {
  if (scaledWidth >= 768) return 4;
  return scaledWidth >= 280 ? 2 : 1;
}

export function MenuSection<TRoute extends string>({ title, items, onOpen }: MenuSectionProps<TRoute>) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getColumnCount(width / fontScale);
  return (
    <Column gap="tiny">
      <AppText role="heading" aria-level={2} variant="label" color="secondaryText">
        {title}
      </AppText>
      <View style={styles.grid}>
        {items.map((item) => (
          <View key={item.route} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <Touchable
              aria-label={`${item.title}, ${item.description}`}
              onPress={() => onOpen(item.route)}
              style={styles.card}
            >
              <IconTile glyph={item.icon} tone={item.tone} size={44} />
              <Column gap="none">
                <AppText variant="name">{item.title}</AppText>
                <AppText variant="caption" color="secondaryText">
                  {item.description}
                </AppText>
              </Column>
            </Touchable>
          </View>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  card: {
    flexGrow: 1,
    gap: SPACING.medium,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
}));
