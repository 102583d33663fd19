import { StyleSheet, View } from "react-native";
import type { Tone } from "../../constants/theme";
import { useActiveTheme } from "../../hooks/useActiveTheme";
import { Icon, type IconGlyph } from "./Icon";

/** An icon in a tinted square. */
export function IconTile({ glyph, tone, size = 34 }: { glyph: IconGlyph; tone?: Tone; size?: number }) {
  const { colors, tones } = useActiveTheme();
  const backgroundColor = tone ? tones[tone].fill : colors.primaryTint;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32, backgroundColor }]}>
      <Icon glyph={glyph} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
