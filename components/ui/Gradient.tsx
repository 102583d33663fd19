import { LinearGradient } from "expo-linear-gradient";
import type { ViewProps } from "react-native";
import { useActiveTheme } from "../../hooks/useActiveTheme";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient(viewProps: ViewProps) {
  const { gradientStart, gradientEnd } = useActiveTheme().colors;
  return (
    <LinearGradient
      {...viewProps}
      colors={[gradientStart, gradientEnd]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
    />
  );
}
