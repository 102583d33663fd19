import HeartPulse from "lucide-react-native/icons/heart-pulse";
import OctagonX from "lucide-react-native/icons/octagon-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserCheck from "lucide-react-native/icons/user-check";
import Users from "lucide-react-native/icons/users";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Child } from "../../domain/office/child";
import { formatDate } from "../../domain/time/zonedTime";
import { useContacts } from "../../hooks/safety/useContacts";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { CardColumns } from "../ui/CardColumns";
import { ListRow } from "../ui/ListRow";
import { ContactRow } from "./ContactRow";
import { DoNotReleaseWarning } from "./DoNotReleaseWarning";

function IdentityCard({ child }: { child: Child }) {
  const classRoom = useWorkspace().classes.find(({ id }) => id === child.classId);
  const details = [classRoom?.name, child.birthDate && `Born ${formatDate(child.birthDate, "d LLLL yyyy")}`];
  return (
    <Card>
      <ListRow
        title={child.name}
        subtitle={details.filter(Boolean).join(" · ")}
        leading={<Avatar name={child.name} photoPath={child.photoPath} size={64} />}
      />
    </Card>
  );
}

export function CareCards({ child }: { child: Child }) {
  return (
    <>
      <DoNotReleaseWarning child={child} />
      <Card title="Allergies" icon={TriangleAlert} tone={child.allergies ? "danger" : undefined}>
        {child.allergies ? (
          <AppText variant="heading" tone="danger">
            {child.allergies}
          </AppText>
        ) : (
          <AppText color="secondaryText">None on record.</AppText>
        )}
      </Card>
      <Card title="Care notes" icon={HeartPulse}>
        <AppText color={child.careNotes ? "text" : "secondaryText"}>
          {child.careNotes || "None on record."}
        </AppText>
      </Card>
    </>
  );
}

export function ContactCards({ child }: { child: Child }) {
  const { contacts, allowedContacts, guardianNotice } = useContacts(child);
  const guardians = contacts.filter((contact) => contact.isGuardian);
  const collectors = allowedContacts.filter((contact) => !contact.isGuardian);
  return (
    <>
      <Card title="Guardians" icon={Users}>
        {guardians.map((contact) => (
          <ContactRow key={contact.key} contact={contact} />
        ))}
        {guardianNotice !== null && <AppText color="secondaryText">{guardianNotice}</AppText>}
      </Card>
      <Card title="May also collect" icon={UserCheck}>
        {collectors.map((contact) => (
          <ContactRow key={contact.key} contact={contact} />
        ))}
        {collectors.length === 0 && <AppText color="secondaryText">Nobody else is listed.</AppText>}
      </Card>
      {child.doNotRelease.length === 0 && (
        <Card title="Must not collect" icon={OctagonX}>
          <AppText color="secondaryText">Nobody is listed.</AppText>
        </Card>
      )}
    </>
  );
}

export function SafetyCard({ child }: { child: Child }) {
  return (
    <CardColumns
      first={
        <>
          <IdentityCard child={child} />
          <CareCards child={child} />
        </>
      }
      second={<ContactCards child={child} />}
    />
  );
}
