import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import { useWorkspace } from "../../../contexts/WorkspaceContext";
import type { ClassRoom } from "../../../domain/office/classRoom";
import { reorderClassesOperation } from "../../../domain/office/operations";
import { formatCount } from "../../../domain/text";
import { useChildren } from "../../../hooks/office/useChildren";
import { useOperation } from "../../../hooks/office/useOperation";
import { describeError } from "../../../lib/firebase/errors";
import { getLoadedData } from "../../../stores/loadState";
import { presentToast } from "../../../stores/toastStore";
import { Avatar } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { Column, Row } from "../../ui/Stack";

export function ClassCards({ onEdit }: { onEdit(classRoom: ClassRoom): void }) {
  const { classes } = useWorkspace();
  const children = getLoadedData(useChildren());
  const reorderClasses = useOperation(reorderClassesOperation);

  function moveClass(classId: string, targetIndex: number) {
    const classIds = classes.map(({ id }) => id).filter((id) => id !== classId);
    classIds.splice(targetIndex, 0, classId);
    reorderClasses({ classIds }).catch((error: unknown) =>
      presentToast({ message: describeError(error), tone: "danger" }),
    );
  }

  function describeClass({ id, sleepCheckMinutes }: ClassRoom): string {
    const classChildren = children?.filter(({ classId }) => classId === id);
    const sizeText = classChildren && formatCount(classChildren.length, "child", "children");
    return [sizeText, sleepCheckMinutes && `${sleepCheckMinutes} min sleep checks`]
      .filter(Boolean)
      .join("\n");
  }

  return classes.map((classRoom, index) => (
    <Card key={classRoom.id}>
      <Row>
        <Column fills>
          <ListRow
            title={classRoom.name}
            subtitle={describeClass(classRoom)}
            leading={<Avatar name={classRoom.name} />}
            trailing={<Icon glyph={Pencil} size={18} color="secondaryText" />}
            onPress={() => onEdit(classRoom)}
          />
        </Column>
        <Row gap="none">
          <IconButton
            icon={ArrowUp}
            label={`Move ${classRoom.name} up`}
            disabled={index === 0}
            onPress={() => moveClass(classRoom.id, index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move ${classRoom.name} down`}
            disabled={index === classes.length - 1}
            onPress={() => moveClass(classRoom.id, index + 1)}
          />
        </Row>
      </Row>
    </Card>
  ));
}
