import LogOut from "lucide-react-native/icons/log-out";
import { RADIUS, SPACING } from "../../constants/theme";
import type { Child } from "../../domain/office/child";
import { useContacts } from "../../hooks/safety/useContacts";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Column } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

export function CollectorChoices({ child, onChoose }: { child: Child; onChoose(name: string): void }) {
  const styles = useStyles();
  const { allowedContacts, guardianNotice } = useContacts(child);
  return (
    <Column gap="small">
      {allowedContacts.length > 0 && (
        <AppText variant="label" color="secondaryText">
          Tap who is collecting
        </AppText>
      )}
      {allowedContacts.map(({ key, name, relation }) => (
        <Touchable
          key={key}
          aria-label={[`Collected by ${name}`, relation].filter(Boolean).join(", ")}
          onPress={() => onChoose(name)}
          style={styles.choice}
        >
          <ListRow
            title={name}
            subtitle={relation}
            leading={<Avatar name={name} size={40} />}
            trailing={<Icon glyph={LogOut} />}
          />
        </Touchable>
      ))}
      {guardianNotice !== null && <AppText color="secondaryText">{guardianNotice}</AppText>}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  choice: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADIUS.button,
  },
}));
