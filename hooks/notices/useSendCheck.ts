import { useState } from "react";
import * as v from "valibot";
import { sendableTextSchema, type NoticeContent } from "../../domain/notices/notice";
import { flushAutosavedText } from "../useAutosavedText";

export interface TextErrors {
  title?: string;
  body?: string;
}

/** Pressing Send leads either to the confirmation or to errors beside the fields. */
export function useSendCheck(content: NoticeContent) {
  const [step, setStep] = useState<"editing" | "checking" | "invalid" | "confirming">("editing");
  const { issues = [] } = v.safeParse(sendableTextSchema, content);
  // The check waits for this render, because only now does `content` hold the text that was flushed.
  if (step === "checking") setStep(issues.length > 0 ? "invalid" : "confirming");

  const errors: TextErrors =
    step === "invalid" ? Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message])) : {};

  return {
    errors,
    isConfirming: step === "confirming",
    closeConfirmation: () => setStep("editing"),
    requestSend(): void {
      flushAutosavedText();
      setStep("checking");
    },
  };
}
