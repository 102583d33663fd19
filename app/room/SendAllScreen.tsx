import CircleCheck from "lucide-react-native/icons/circle-check";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { RoomChildCard } from "../../components/room/RoomChildCard";
import { RoomList } from "../../components/room/RoomList";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { Toggle } from "../../components/ui/Toggle";
import { MESSAGES } from "../../constants/messages";
import { summarizeRecord } from "../../domain/book/entryText";
import { describeRepeatedMeal } from "../../domain/room/roomMeal";
import { reviewDrafts, type ReviewedDraft } from "../../domain/room/sendReview";
import { formatCount } from "../../domain/text";
import { hasUnreachedSource } from "../../hooks/book/useDayDocuments";
import { useEntryRows } from "../../hooks/book/useEntryRows";
import { useEntrySender } from "../../hooks/book/useEntrySender";
import { useUploads } from "../../hooks/media/useUploads";
import { useChildChoices } from "../../hooks/room/useChildChoices";
import { useRoom } from "../../hooks/room/useRoom";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useToday } from "../../hooks/useNow";
import { getLoadedData, LOADING, mapLoadState } from "../../stores/loadState";
import { presentToast } from "../../stores/toastStore";
import type { StackScreenProps } from "../navigation/routeTypes";

export function SendAllScreen({ navigation, route }: StackScreenProps<"SendAll">) {
  const { classId } = route.params;
  const date = useToday();
  const isOnline = useIsOnline();
  const sendEntry = useEntrySender();
  const { className, finishRound } = useRoom(classId);
  const inclusions = useChildChoices<boolean>();
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const uploads = useUploads({ collection: "dailyEntries" });
  const rowsState = useEntryRows(classId, date);
  // On a slow link, entries that are still on their way must not be reviewed as empty.
  const isLoading = isOnline && hasUnreachedSource(rowsState);
  const draftsState = isLoading ? LOADING : mapLoadState(rowsState, (rows) => reviewDrafts(rows, uploads));
  const drafts = getLoadedData(draftsState) ?? [];
  const readyDrafts = drafts.filter(({ blocker }) => blocker === null);
  const chosenDrafts = readyDrafts.filter((draft) => inclusions.getChoice(draft) ?? true);
  const chosenText = formatCount(chosenDrafts.length, "entry", "entries");

  async function sendDrafts(): Promise<void> {
    setIsSending(true);
    const failures = await Promise.all(chosenDrafts.map(sendEntry));
    const failedNames = chosenDrafts.filter((_, index) => failures[index]).map(({ name }) => name);
    if (failedNames.length > 0) {
      const message = `Sending failed for ${failedNames.join(", ")}. ${failures.find(Boolean)}`;
      if (navigation.isFocused()) setErrorMessage(message);
      else presentToast({ tone: "danger", message });
      return setIsSending(false);
    }
    presentToast({ tone: "success", message: `${chosenText} sent` });
    finishRound();
  }

  function renderDraft(draft: ReviewedDraft) {
    if (draft.blocker === null) {
      const toggle = (
        <Toggle
          label={`Include ${draft.name}`}
          value={chosenDrafts.includes(draft)}
          disabled={isSending}
          onChange={(value) => inclusions.setChoice(draft, value)}
        />
      );
      const warning = describeRepeatedMeal(draft.record.meals);
      return (
        <RoomChildCard row={draft} detail={summarizeRecord(draft.record)} control={toggle}>
          {warning !== null && (
            <AppText variant="captionStrong" tone="warning">
              {warning}
            </AppText>
          )}
        </RoomChildCard>
      );
    }
    const openEntry = () =>
      navigation.navigate("ChildDayEntry", { classId, date, childId: draft.day.childId });
    const button = (
      <Button
        variant="text"
        label="Open"
        aria-label={`Open the entry for ${draft.name}`}
        disabled={isSending}
        onPress={openEntry}
      />
    );
    return (
      <RoomChildCard row={draft} tone="warning" detail={`Not ready. ${draft.blocker}`} control={button} />
    );
  }

  return (
    <Screen
      title={`Send all for ${className}`}
      subtitle={drafts.length > 0 ? `${readyDrafts.length} of ${drafts.length} ready` : undefined}
      footer={
        drafts.length > 0 && (
          <>
            {!isSending && <ErrorBanner message={errorMessage} />}
            {!isOnline && (
              <AppText variant="captionStrong" color="secondaryText">
                {MESSAGES.sendNeedsConnection}
              </AppText>
            )}
            <Button
              icon={Send}
              label={chosenDrafts.length > 0 ? `Send ${chosenText}` : "Nothing to send"}
              disabled={!isOnline || chosenDrafts.length === 0}
              isBusy={isSending}
              onPress={sendDrafts}
            />
          </>
        )
      }
    >
      <RoomList
        state={draftsState}
        empty={
          <EmptyState
            icon={CircleCheck}
            title="Nothing left to send"
            message="No parent is waiting for an entry from this class."
          />
        }
      >
        {renderDraft}
      </RoomList>
    </Screen>
  );
}
