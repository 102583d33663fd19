import Svg, { Circle, Path } from "react-native-svg";
import { LOGO_COLORS } from "../../constants/theme";

export function Logo({ size = 80 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 80 80">
      <Circle cx={40} cy={40} r={40} fill={LOGO_COLORS.background} />
      <Path d="M40 28c-11-4-20 4-20 17 0 11 9 20 20 20s20-9 20-20c0-13-9-21-20-17z" fill={LOGO_COLORS.plum} />
      <Path
        d="M38 32c-7 7-8 19-2 28"
        stroke={LOGO_COLORS.crease}
        strokeWidth={2.5}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M40 28c0-4-1-7-3-10"
        stroke={LOGO_COLORS.stem}
        strokeWidth={2.5}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M41 25c1-8 7-11 15-10-1 8-7 12-15 10z" fill={LOGO_COLORS.leaf} />
    </Svg>
  );
}
