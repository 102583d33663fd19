import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LAYOUT, SPACING } from "../../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column } from "./Stack";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** An `Avatar` or an `IconTile`. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row, where it must not be a control. */
  trailing?: ReactNode;
  onPress?(): void;
  "aria-label"?: string;
}

/** A row inside a `Card` or a `Sheet`. */
export function ListRow({ title, subtitle, leading, trailing, onPress, ...ariaProps }: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column gap="none" fills>
        <AppText variant="strong">{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon glyph={ChevronRight} color="secondaryText" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...ariaProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.medium, minHeight: LAYOUT.touchTarget },
});
