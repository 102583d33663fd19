import { useState, type ComponentProps } from "react";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

type EditSheetProps = ComponentProps<typeof Sheet> & { isDirty: boolean };

/** A `Sheet` that asks before it closes on unsaved input. It asks in the footer, because iOS cannot present a second modal. */
export function EditSheet({ isDirty, footer, onClose, ...sheetProps }: EditSheetProps) {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const discardFooter = (
    <>
      <Banner tone="warning" message="Discard your changes?" />
      <Button label="Discard" variant="danger" onPress={onClose} />
      <Button label="Keep editing" variant="secondary" onPress={() => setIsDiscarding(false)} />
    </>
  );
  return (
    <Sheet
      {...sheetProps}
      footer={isDiscarding ? discardFooter : footer}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
    />
  );
}
