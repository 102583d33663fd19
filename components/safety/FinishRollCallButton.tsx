import { useState } from "react";
import { countRollCall, isChildMissing } from "../../domain/safety/rollCall";
import { MAX_ROLL_CALL_NOTE_LENGTH } from "../../domain/safety/rollCallAction";
import type { RollCallController } from "../../hooks/safety/useRollCall";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { Sheet } from "../ui/Sheet";
import { Row } from "../ui/Stack";
import { TextField } from "../ui/TextField";
import { RollCallVerdict } from "./RollCallVerdict";

const OCCASIONS = ["Fire drill", "Lockdown drill", "Head count", "Emergency"];
const MAX_NAMED_CHILDREN = 12;

/** The button holds the note, so that closing its sheet to look for a child loses nothing. */
export function FinishRollCallButton({
  controller: { entries, roster, finishRollCall },
}: {
  controller: RollCallController;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState("");
  const missingNames = entries.filter(isChildMissing).map((entry) => entry.name);
  const hasMissing = missingNames.length > 0;
  const unnamedCount = missingNames.length - MAX_NAMED_CHILDREN;
  const hasTypedNote = note !== "" && !OCCASIONS.includes(note);
  return (
    <>
      <Button label="Finish roll call" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title="Finish the roll call?"
          onClose={() => setIsOpen(false)}
          footer={
            <>
              <DoubleTapGuard>
                <Button
                  label={hasMissing ? `Finish with ${missingNames.length} missing` : "Save to the drill log"}
                  variant={hasMissing ? "danger" : "primary"}
                  onPress={() => finishRollCall(note.trim())}
                />
              </DoubleTapGuard>
              <Button label="Back to the list" variant="secondary" onPress={() => setIsOpen(false)} />
            </>
          }
        >
          <RollCallVerdict counts={countRollCall(entries)} unlistedClassIds={roster.unlistedClassIds} />
          {hasMissing && (
            <AppText variant="heading" tone="danger">
              {missingNames.slice(0, MAX_NAMED_CHILDREN).join(", ")}
              {unnamedCount > 0 && ` and ${unnamedCount} more`}
            </AppText>
          )}
          <TextField
            label="Note for the log (optional)"
            value={note}
            maxLength={MAX_ROLL_CALL_NOTE_LENGTH}
            onChangeText={setNote}
          />
          {!hasTypedNote && (
            <Row role="radiogroup" aria-label="Occasion" wraps>
              {OCCASIONS.map((occasion) => (
                <Chip
                  key={occasion}
                  role="radio"
                  label={occasion}
                  isSelected={note === occasion}
                  onPress={() => setNote(occasion)}
                />
              ))}
            </Row>
          )}
        </Sheet>
      )}
    </>
  );
}
