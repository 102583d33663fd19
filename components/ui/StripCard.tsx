import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SPACING, type Tone } from "../../constants/theme";
import { createThemedStyles, useActiveTheme } from "../../hooks/useActiveTheme";
import { AppText } from "./AppText";
import { Icon, type IconGlyph } from "./Icon";
import { Column, Row } from "./Stack";

interface StripCardProps extends ViewProps {
  tone: Tone;
  icon: IconGlyph;
  /** The kind and the audience, such as "Letter · Robins". */
  label: string;
  age: string;
  children: ReactNode;
}

/** The card of a notice or a post: a coloured strip, then its content. */
export function StripCard({ tone, icon, label, age, style, children, ...viewProps }: StripCardProps) {
  const styles = useStyles();
  const { tones } = useActiveTheme();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      <Row style={[styles.strip, { backgroundColor: tones[tone].solid }]}>
        <Icon glyph={icon} size={16} color="onSolid" />
        <AppText variant="label" color="onSolid" numberOfLines={3} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="badge" color="onSolid">
          {age}
        </AppText>
      </Row>
      <Column gap="small" style={styles.content}>
        {children}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  card: {
    overflow: "hidden",
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  strip: { paddingHorizontal: 14, paddingVertical: SPACING.small },
  label: { flex: 1 },
  content: { padding: 14 },
}));
