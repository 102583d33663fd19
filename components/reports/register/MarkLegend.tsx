import { StyleSheet } from "react-native";
import { SPACING } from "../../../constants/theme";
import { MARK_TEXT, REGISTER_MARKS } from "../../../domain/reports/register";
import { AppText } from "../../ui/AppText";
import { Row } from "../../ui/Stack";
import { MarkSymbol } from "./MarkSymbol";

export function MarkLegend({ symbolWidth }: { symbolWidth: number }) {
  return (
    <Row aria-hidden wraps style={styles.legend}>
      {REGISTER_MARKS.map((mark) => (
        <Row key={mark} gap="tiny">
          <MarkSymbol mark={mark} width={symbolWidth} />
          <AppText variant="caption" color="secondaryText">
            {MARK_TEXT[mark].label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.medium, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
});
