import { MARK_TEXT, type RegisterMark } from "../../../domain/reports/register";
import { createThemedStyles, useActiveTheme } from "../../../hooks/useActiveTheme";
import { AppText } from "../../ui/AppText";
import { MARK_TONES } from "./markTones";

const MARGIN = 1;

/** `width` includes the margin on each side. A missing departure is the only solid mark, so that it stands out. */
export function MarkSymbol({ mark, width }: { mark: RegisterMark; width: number }) {
  const styles = useStyles();
  const tone = MARK_TONES[mark];
  const backgroundColor = useActiveTheme().tones[tone].fill;
  return (
    <AppText
      variant="badge"
      tone={tone}
      style={[
        styles.symbol,
        { width: width - 2 * MARGIN },
        mark !== "notBooked" && { backgroundColor },
        mark === "departureMissing" && styles.solid,
      ]}
    >
      {MARK_TEXT[mark].symbol}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  symbol: {
    flexShrink: 0,
    marginHorizontal: MARGIN,
    paddingVertical: 6,
    overflow: "hidden",
    borderRadius: 7,
    textAlign: "center",
  },
  solid: { color: colors.onSolid, backgroundColor: tones.warning.solid },
}));
