import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LAYOUT, SPACING } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

interface EntryLineProps {
  text: string;
  detail?: string;
  isEditable: boolean;
  onEdit(): void;
  /** A control that replaces `detail` while the line is editable. */
  control?: ReactNode;
}

/** One meal, nap or toileting row. */
export function EntryLine({ text, detail, isEditable, onEdit, control }: EntryLineProps) {
  const content = (
    <>
      <AppText style={styles.text}>{text}</AppText>
      {!(isEditable && control) && (
        <AppText variant="caption" color="secondaryText" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </>
  );
  if (!isEditable) return <View style={styles.line}>{content}</View>;
  return (
    <Row>
      <Touchable aria-label={`Change ${text}`} onPress={onEdit} style={[styles.line, styles.button]}>
        {content}
        {!control && <Icon glyph={ChevronRight} size={16} color="secondaryText" />}
      </Touchable>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  button: { flex: 1, minHeight: LAYOUT.touchTarget },
  text: { flex: 1 },
  detail: { maxWidth: "55%", textAlign: "right" },
});
