import { useState } from "react";
import { useSession } from "../../contexts/SessionContext";
import { hasOpenQuestion, type Answers, type ImportPreview } from "../../domain/roster/importPreview";
import { FILE_TOO_LARGE_MESSAGE, MAX_ROSTER_BYTES } from "../../domain/roster/limits";
import { formatTemplateCsv } from "../../domain/roster/template";
import { describeError, getErrorCode, isTransientError } from "../../lib/firebase/errors";
import { confirmImport, previewImport } from "../../lib/roster/importRoster";
import { readFileAsBase64, readFileSize } from "../../utils/media/localFiles";
import { pickDocuments } from "../../utils/media/pickDocuments";
import { saveTextFile } from "../../utils/saveTextFile";

/** File providers disagree on a CSV file's type, so the picker offers every file and the server checks it. */
const ANY_MIME_TYPE = ["*/*"];

const INTERRUPTED_MESSAGE = "The import was interrupted. Import again: nobody will be added twice.";

export interface ImportReview {
  step: "questions" | "preview" | "done";
  file: { name: string; base64: string };
  preview: ImportPreview;
  answers: Answers;
}

/** A refusal saves nothing, but after a lost connection or a server fault some rows may be stored. */
function describeImportFailure(error: unknown): string {
  const isOutcomeUnknown = isTransientError(error) || getErrorCode(error) === "functions/unknown";
  return isOutcomeUnknown ? INTERRUPTED_MESSAGE : describeError(error);
}

export function useRosterImport() {
  const { client } = useSession();
  const [review, setReview] = useState<ImportReview | null>(null);
  const [pendingRequest, setPendingRequest] = useState<"preview" | "confirm" | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** A failure leaves `review` as it was, so the user can try again without answering twice. */
  async function runTask(task: () => Promise<void>, describeFailure = describeError): Promise<void> {
    setErrorMessage(null);
    try {
      await task();
    } catch (error) {
      setErrorMessage(describeFailure(error));
    }
  }

  function trackRequest<TResult>(name: "preview" | "confirm", request: Promise<TResult>): Promise<TResult> {
    setPendingRequest(name);
    return request.finally(() => setPendingRequest(null));
  }

  async function loadPreview(file: ImportReview["file"], answers: Answers): Promise<void> {
    const preview = await trackRequest(
      "preview",
      previewImport(client, { fileBase64: file.base64, answers }),
    );
    setReview({ step: hasOpenQuestion(preview.questions) ? "questions" : "preview", file, preview, answers });
  }

  async function pickFile(): Promise<void> {
    const [pickedFile] = await pickDocuments(ANY_MIME_TYPE);
    if (!pickedFile) return;
    setReview(null);
    if ((await readFileSize(pickedFile.uri)) > MAX_ROSTER_BYTES)
      return setErrorMessage(FILE_TOO_LARGE_MESSAGE);
    await loadPreview({ name: pickedFile.name, base64: await readFileAsBase64(pickedFile.uri) }, {});
  }

  async function saveReview(): Promise<void> {
    if (!review) return;
    const request = { fileBase64: review.file.base64, answers: review.answers };
    const result = await trackRequest("confirm", confirmImport(client, request));
    setReview(
      result.isSaved
        ? { ...review, step: "done" }
        : { ...review, step: "questions", preview: result.preview },
    );
  }

  return {
    review,
    pendingRequest,
    errorMessage,
    chooseFile: () => runTask(pickFile),
    saveTemplate: () =>
      runTask(() =>
        saveTextFile({ name: "roster-template.csv", mimeType: "text/csv", text: formatTemplateCsv() }),
      ),
    addAnswers: (answers: Answers) =>
      setReview((current) => current && { ...current, answers: { ...current.answers, ...answers } }),
    submitAnswers: () => review && runTask(() => loadPreview(review.file, review.answers)),
    reopenQuestions: () => setReview((current) => current && { ...current, step: "questions" }),
    importRoster: () => runTask(saveReview, describeImportFailure),
  };
}

export type RosterImport = ReturnType<typeof useRosterImport>;
