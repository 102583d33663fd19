import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LAYOUT, RADIUS, SPACING, type Tone } from "../../constants/theme";
import { useActiveTheme } from "../../hooks/useActiveTheme";
import { AppText } from "./AppText";
import { Icon, type IconGlyph } from "./Icon";

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconGlyph;
  numberOfLines?: number;
  /** Adds the gutter, for a banner placed directly in a `Screen`. */
  isInset?: boolean;
  /** Buttons, normally of the `text` variant. */
  children?: ReactNode;
}

export function Banner({ message, tone, icon, numberOfLines, isInset, children }: BannerProps) {
  const { fill, border } = useActiveTheme().tones[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.banner, isInset && styles.inset, { backgroundColor: fill, borderColor: border }]}
    >
      {icon && <Icon glyph={icon} size={18} tone={tone} />}
      <AppText variant="captionStrong" tone={tone} numberOfLines={numberOfLines} style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    alignContent: "center",
    columnGap: SPACING.small,
    minHeight: LAYOUT.touchTarget,
    paddingHorizontal: SPACING.medium,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  inset: { marginHorizontal: SPACING.gutter, marginVertical: 6 },
  message: { flexGrow: 1, flexBasis: 130, marginVertical: SPACING.small },
});
