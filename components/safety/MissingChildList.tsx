import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { listAllowedContacts } from "../../domain/safety/contacts";
import type { ListedChild } from "../../domain/safety/rollCall";
import type { RollCallRoster } from "../../hooks/safety/useRollCallRoster";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { List } from "../ui/List";
import { ListRow } from "../ui/ListRow";
import { ContactRow } from "./ContactRow";

interface MissingChildListProps {
  missingChildren: ListedChild[];
  roster: RollCallRoster;
  header: ReactElement;
  onOpenSafetyCard(childId: string): void;
}

/** The children who have not been seen, each with everyone who can be called. */
export function MissingChildList({
  missingChildren,
  roster,
  header,
  onOpenSafetyCard,
}: MissingChildListProps) {
  const { classes } = useWorkspace();

  function renderItem({ item: { childId, name, classId, presence } }: { item: ListedChild }) {
    const child = roster.children.find((rosterChild) => rosterChild.childId === childId)?.child;
    const contacts = child ? listAllowedContacts(child, roster.guardians) : [];
    const details = [
      classes.find(({ id }) => id === classId)?.name,
      presence === "unknown" ? "Attendance unknown" : "Stamped in",
    ].filter(Boolean);
    return (
      <Card
        role="group"
        aria-label={`Missing: ${name}`}
        tone={presence === "unknown" ? "warning" : "danger"}
        style={styles.card}
      >
        <ListRow
          title={name}
          subtitle={details.join(" · ")}
          aria-label={[`Safety card for ${name}`, ...details].join(", ")}
          leading={<Avatar name={name} photoPath={child?.photoPath} size={52} />}
          onPress={() => onOpenSafetyCard(childId)}
        />
        {contacts.map((contact) => (
          <ContactRow key={contact.key} contact={contact} />
        ))}
        {contacts.length === 0 && <AppText color="secondaryText">No contacts on this device.</AppText>}
      </Card>
    );
  }

  return (
    <List
      data={missingChildren}
      renderItem={renderItem}
      keyExtractor={(child) => child.childId}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
  card: { marginTop: SPACING.small },
});
