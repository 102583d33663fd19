import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, type Tone } from "../../constants/theme";
import { useActiveTheme } from "../../hooks/useActiveTheme";
import { AppText } from "./AppText";
import { Icon, type IconGlyph } from "./Icon";

export function Badge({ label, tone = "neutral", icon }: { label: string; tone?: Tone; icon?: IconGlyph }) {
  const { tones } = useActiveTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon glyph={icon} size={13} tone={tone} />}
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: SPACING.tiny,
    paddingHorizontal: 9,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.input,
  },
});
