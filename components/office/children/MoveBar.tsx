import { useState } from "react";
import { StyleSheet } from "react-native";
import type { Child } from "../../../domain/office/child";
import { formatCount } from "../../../domain/text";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/Stack";
import { MoveChildrenSheet } from "./MoveChildrenSheet";

interface MoveBarProps {
  selection: readonly Child[];
  onSelectAll(): void;
  onMoved(): void;
}

export function MoveBar({ selection, onSelectAll, onMoved }: MoveBarProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEmpty = selection.length === 0;
  return (
    <Row wraps>
      <Button label="Select all" variant="secondary" onPress={onSelectAll} />
      <Button
        label={isEmpty ? "Tick who moves" : `Move ${formatCount(selection.length, "child", "children")}`}
        disabled={isEmpty}
        onPress={() => setIsSheetOpen(true)}
        style={styles.moveButton}
      />
      {isSheetOpen && (
        <MoveChildrenSheet selection={selection} onMoved={onMoved} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ moveButton: { flexGrow: 1 } });
