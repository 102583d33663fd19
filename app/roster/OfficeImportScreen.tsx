import { DoneStep } from "../../components/roster/DoneStep";
import { PreviewStep } from "../../components/roster/PreviewStep";
import { QuestionsStep } from "../../components/roster/QuestionsStep";
import { StartStep } from "../../components/roster/StartStep";
import { useRosterImport } from "../../hooks/roster/useRosterImport";
import type { StackScreenProps } from "../navigation/routeTypes";

export function OfficeImportScreen({ navigation }: StackScreenProps<"OfficeImport">) {
  const rosterImport = useRosterImport();
  const { review } = rosterImport;
  if (!review) return <StartStep rosterImport={rosterImport} />;
  if (review.step === "questions") return <QuestionsStep rosterImport={rosterImport} review={review} />;
  if (review.step === "preview") return <PreviewStep rosterImport={rosterImport} review={review} />;
  return (
    <DoneStep
      review={review}
      onAssignStaff={() => navigation.replace("OfficeStaff")}
      onClose={navigation.goBack}
    />
  );
}
