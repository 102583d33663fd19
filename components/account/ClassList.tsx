import Check from "lucide-react-native/icons/check";
import Users from "lucide-react-native/icons/users";
import { useSelectedClass } from "../../hooks/useSelectedClass";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

export function ClassList({ onSelected }: { onSelected?(): void }) {
  const { availableClasses, selectedClass, selectClass } = useSelectedClass();
  return availableClasses.map(({ id, name }) => (
    <ListRow
      key={id}
      title={name}
      subtitle={id === selectedClass?.id ? "Current class" : null}
      leading={<IconTile glyph={Users} size={44} />}
      trailing={id === selectedClass?.id ? <Icon glyph={Check} /> : undefined}
      onPress={() => {
        selectClass(id);
        onSelected?.();
      }}
    />
  ));
}
