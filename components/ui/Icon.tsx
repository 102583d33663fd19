import type { LucideIcon } from "lucide-react-native";
import type { ColorName, Tone } from "../../constants/theme";
import { useActiveTheme } from "../../hooks/useActiveTheme";

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  tone?: Tone;
}

const FIXED_SIZE = { flexShrink: 0 };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ glyph: Glyph, size = 20, color = "primary", tone }: IconProps) {
  const { colors, tones } = useActiveTheme();
  return <Glyph aria-hidden size={size} color={tone ? tones[tone].text : colors[color]} style={FIXED_SIZE} />;
}
