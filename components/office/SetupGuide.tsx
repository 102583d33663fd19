import CalendarDays from "lucide-react-native/icons/calendar-days";
import Check from "lucide-react-native/icons/check";
import Baby from "lucide-react-native/icons/baby";
import FileUp from "lucide-react-native/icons/file-up";
import School from "lucide-react-native/icons/school";
import Sparkles from "lucide-react-native/icons/sparkles";
import Users from "lucide-react-native/icons/users";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { formatWeekday } from "../../domain/office/calendar";
import { useLiveDocuments } from "../../hooks/useLiveDocuments";
import { getAnyChildSource, getStaffSource } from "../../lib/office/sources";
import { getLoadedData } from "../../stores/loadState";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Column } from "../ui/Stack";
import { FieldRow } from "./FieldRow";

type SetupRoute = "OfficeImport" | "OfficeClasses" | "OfficeChildren" | "OfficeStaff" | "OfficeCalendar";

/** Renders nothing once the facility has a child. */
export function SetupGuide({ onOpen }: { onOpen(route: SetupRoute): void }) {
  const { facility, classes } = useWorkspace();
  const children = getLoadedData(useLiveDocuments(getAnyChildSource()));
  const isEmpty = classes.length === 0 || children?.length === 0;
  const staff = getLoadedData(useLiveDocuments(isEmpty ? getStaffSource() : null)) ?? [];
  if (!isEmpty) return null;

  const openDaysText = facility.openWeekdays.map((weekday) => formatWeekday(weekday, "short")).join(", ");
  const steps = [
    {
      route: "OfficeCalendar",
      icon: CalendarDays,
      title: "Check your opening days",
      hint: openDaysText,
      isDone: false,
    },
    {
      route: "OfficeClasses",
      icon: School,
      title: "Add your classes",
      hint: "One for each room",
      isDone: classes.length > 0,
    },
    {
      route: "OfficeStaff",
      icon: Users,
      title: "Issue staff accounts",
      hint: "One for each person",
      isDone: staff.length > 1,
    },
    {
      route: "OfficeChildren",
      icon: Baby,
      title: "Add your children",
      hint: "With guardians and allergies",
      isDone: false,
    },
  ] as const;

  return (
    <Card title="Get ready for your first day" icon={Sparkles} tone="brand">
      <FieldRow minFieldWidth={300}>
        <Column>
          <AppText>
            If your children are in a spreadsheet, Plumlet can add them with their classes and guardians in
            one go. Otherwise, follow the four steps.
          </AppText>
          <Button label="Start from a spreadsheet" icon={FileUp} onPress={() => onOpen("OfficeImport")} />
        </Column>
        <Column gap="tiny">
          {steps.map(({ route, icon, title, hint, isDone }, index) => (
            <ListRow
              key={route}
              title={`${index + 1}. ${title}`}
              subtitle={isDone ? "Done" : hint}
              leading={isDone ? <IconTile glyph={Check} tone="success" /> : <IconTile glyph={icon} />}
              onPress={() => onOpen(route)}
            />
          ))}
        </Column>
      </FieldRow>
    </Card>
  );
}
