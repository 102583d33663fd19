import FileText from "lucide-react-native/icons/file-text";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { RADIUS, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { IconButton } from "../ui/IconButton";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Column, Row } from "../ui/Stack";

interface PdfRowProps {
  name: string;
  subtitle: string;
  onOpen?(): void;
  onRemove?(): void;
  /** Shown before the remove button. */
  children?: ReactNode;
}

/** Takes a full line of a wrapping row, so that a long file name stays readable. */
export function PdfRow({ name, subtitle, onOpen, onRemove, children }: PdfRowProps) {
  const styles = useStyles();
  return (
    <Row gap="tiny" style={styles.row}>
      <Column fills>
        <ListRow
          title={name}
          subtitle={subtitle}
          leading={<IconTile glyph={FileText} />}
          aria-label={`Open ${name}`}
          onPress={onOpen}
        />
      </Column>
      {children}
      {onRemove && <IconButton icon={X} label={`Remove ${name}`} onPress={onRemove} />}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    width: "100%",
    paddingLeft: SPACING.small,
    padding: SPACING.tiny,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
  },
}));
