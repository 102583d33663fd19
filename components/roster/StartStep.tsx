import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import ListChecks from "lucide-react-native/icons/list-checks";
import Table2 from "lucide-react-native/icons/table-2";
import UserPlus from "lucide-react-native/icons/user-plus";
import { SPACING } from "../../constants/theme";
import { TEMPLATE_COLUMNS } from "../../domain/roster/template";
import type { RosterImport } from "../../hooks/roster/useRosterImport";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { CardColumns } from "../ui/CardColumns";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { Column, Row } from "../ui/Stack";
import { ImportFooter } from "./ImportFooter";

const STEPS = [
  {
    icon: FileSpreadsheet,
    title: "Choose the spreadsheet you have",
    subtitle: "A CSV or Excel (.xlsx) file, your own or another app’s export. Up to 5,000 rows and 5 MB.",
  },
  {
    icon: ListChecks,
    title: "Check the preview",
    subtitle: "See who is new and what changes. Nothing is saved until you confirm.",
  },
  {
    icon: UserPlus,
    title: "Import, as often as you like",
    subtitle: "Missing classes are created. Nobody is added twice, and blank cells erase nothing.",
  },
];

export function StartStep({ rosterImport }: { rosterImport: RosterImport }) {
  const styles = useStyles();
  const stepsCard = (
    <Card title="How it works">
      {STEPS.map(({ icon, title, subtitle }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={<IconTile glyph={icon} size={44} />}
        />
      ))}
    </Card>
  );
  const columnsCard = (
    <Card
      title="Columns"
      icon={Table2}
      accessory={
        <Button label="Save template" variant="text" icon={Download} onPress={rosterImport.saveTemplate} />
      }
    >
      <AppText variant="caption" color="secondaryText">
        Only Child and Class are needed. Columns can be in any order, and headings such as First name, Room
        and DOB work too.
      </AppText>
      <Column gap="none">
        {TEMPLATE_COLUMNS.map(({ heading, example }) => (
          <Row key={heading} wraps style={styles.column}>
            <AppText variant="captionStrong">{heading}</AppText>
            <AppText variant="caption" color="secondaryText">
              {example}
            </AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
  return (
    <Screen
      title="Import roster"
      subtitle="Children, classes and guardians"
      footer={
        <ImportFooter rosterImport={rosterImport} label="Choose a file" onPress={rosterImport.chooseFile} />
      }
    >
      <CardColumns first={stepsCard} second={columnsCard} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: {
    justifyContent: "space-between",
    paddingVertical: SPACING.small,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
