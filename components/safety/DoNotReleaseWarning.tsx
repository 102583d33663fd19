import OctagonX from "lucide-react-native/icons/octagon-x";
import { RADIUS } from "../../constants/theme";
import type { Child } from "../../domain/office/child";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";

/** Renders nothing when nobody is barred. */
export function DoNotReleaseWarning({ child }: { child: Child }) {
  const styles = useStyles();
  if (child.doNotRelease.length === 0) return null;
  return (
    <Row accessible role="alert" gap="medium" style={styles.warning}>
      <Icon glyph={OctagonX} size={34} color="onSolid" />
      <Column gap="tiny" fills>
        <AppText variant="label" color="onSolid">
          Do not release to
        </AppText>
        {child.doNotRelease.map(({ name, note }, index) => (
          <Column key={index} gap="none">
            <AppText variant="title" color="onSolid">
              {name}
            </AppText>
            {note !== "" && <AppText color="onSolid">{note}</AppText>}
          </Column>
        ))}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  warning: {
    alignItems: "flex-start",
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.danger,
  },
}));
