import School from "lucide-react-native/icons/school";
import { useState } from "react";
import { AddButton } from "../../components/office/AddButton";
import { ClassCards } from "../../components/office/classes/ClassCards";
import { ClassSheet } from "../../components/office/classes/ClassSheet";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { ScrollContent } from "../../components/ui/ScrollContent";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { ClassRoom } from "../../domain/office/classRoom";
import { formatCount } from "../../domain/text";

export function OfficeClassesScreen() {
  const { classes } = useWorkspace();
  const [sheet, setSheet] = useState<{ classRoom: ClassRoom | null } | null>(null);
  const openNewClass = () => setSheet({ classRoom: null });
  return (
    <Screen
      title="Classes"
      subtitle={formatCount(classes.length, "class", "classes")}
      actions={<AddButton subject="class" variant="header" onPress={openNewClass} />}
    >
      {classes.length === 0 ? (
        <EmptyState icon={School} title="No classes yet" message="Every child belongs to a class.">
          <Button label="Add the first class" onPress={openNewClass} />
        </EmptyState>
      ) : (
        <ScrollContent>
          <ClassCards onEdit={(classRoom) => setSheet({ classRoom })} />
        </ScrollContent>
      )}
      {sheet && <ClassSheet classRoom={sheet.classRoom} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
