import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SPACING, type Tone } from "../../constants/theme";
import { createThemedStyles, useActiveTheme } from "../../hooks/useActiveTheme";
import { AppText } from "./AppText";
import type { IconGlyph } from "./Icon";
import { IconTile } from "./IconTile";
import { Row } from "./Stack";

interface CardProps extends ViewProps {
  title?: string;
  icon?: IconGlyph;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  tone?: Tone;
}

/** With `title`, it is a named group for screen readers. */
export function Card({ title, icon, accessory, tone, style, children, ...viewProps }: CardProps) {
  const styles = useStyles();
  const { tones } = useActiveTheme();
  return (
    <View
      role={title ? "group" : undefined}
      aria-label={title}
      {...viewProps}
      style={[styles.card, tone && { backgroundColor: tones[tone].fill }, style]}
    >
      {title !== undefined && (
        <Row wraps>
          {icon && <IconTile glyph={icon} tone={tone === "brand" ? undefined : tone} />}
          <AppText variant="name" role="heading" aria-level={2} style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  card: {
    gap: SPACING.medium,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  title: { flexGrow: 1, flexBasis: 80 },
}));
