import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { SPACING } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/useActiveTheme";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import type { IconGlyph } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { Column, Row } from "../../ui/Stack";
import { AddButton } from "../AddButton";

interface PeopleCardProps {
  title: string;
  icon: IconGlyph;
  /** One person in accessible names, as in "Remove guardian 2". */
  subject: string;
  hint: string;
  rows: readonly { rowKey: string }[];
  maxCount: number;
  renderFields(index: number): ReactNode;
  onAdd(): void;
  onRemove(index: number): void;
  children?: ReactNode;
}

/** A list of people in the child form, each with their own fields. */
export function PeopleCard(props: PeopleCardProps) {
  const { title, icon, subject, hint, rows, maxCount, renderFields, onAdd, onRemove, children } = props;
  const styles = useStyles();
  const accessory =
    rows.length < maxCount ? (
      <AddButton subject={subject} onPress={onAdd} />
    ) : (
      <AppText variant="caption" color="secondaryText">{`At most ${maxCount}`}</AppText>
    );
  return (
    <Card title={title} icon={icon} accessory={accessory}>
      <AppText variant="caption" color="secondaryText">
        {hint}
      </AppText>
      {rows.map(({ rowKey }, index) => (
        <Row
          key={rowKey}
          role="group"
          aria-label={`${subject} ${index + 1}`}
          gap="tiny"
          style={styles.person}
        >
          <Column fills>{renderFields(index)}</Column>
          <IconButton icon={Trash} label={`Remove ${subject} ${index + 1}`} onPress={() => onRemove(index)} />
        </Row>
      ))}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  person: { paddingTop: SPACING.medium, borderTopWidth: 1, borderTopColor: colors.border },
}));
