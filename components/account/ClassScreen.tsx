import { useState } from "react";
import type { ClassRoom } from "../../domain/office/classRoom";
import { Screen, type ScreenProps } from "../ui/Screen";
import { Sheet } from "../ui/Sheet";
import { ClassList } from "./ClassList";

/** A `Screen` whose title is the class's name and opens the class picker. */
export function ClassScreen({
  classRoom,
  children,
  ...screenProps
}: Omit<ScreenProps, "title"> & { classRoom: ClassRoom }) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Screen
      {...screenProps}
      title={classRoom.name}
      titleAction={{ label: "change class", onPress: () => setIsPicking(true) }}
    >
      {children}
      {isPicking && (
        <Sheet title="Choose a class" onClose={() => setIsPicking(false)}>
          <ClassList onSelected={() => setIsPicking(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
