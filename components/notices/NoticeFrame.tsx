import type { ReactNode } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { describeAudience } from "../../domain/notices/audience";
import { CATEGORY_LABELS } from "../../domain/notices/describeNotice";
import type { Notice } from "../../domain/notices/notice";
import { formatAge } from "../../domain/time/timeText";
import { useNow } from "../../hooks/useNow";
import { StripCard } from "../ui/StripCard";
import { CATEGORY_STYLES } from "./categoryStyles";

export function NoticeFrame({ notice, children }: { notice: Notice; children: ReactNode }) {
  const { classes, facility } = useWorkspace();
  const now = useNow();
  const { category, audienceClassIds, sentAt } = notice;
  const { tone, icon } = CATEGORY_STYLES[category];
  return (
    <StripCard
      tone={sentAt ? tone : "neutral"}
      icon={icon}
      label={`${CATEGORY_LABELS[category]} · ${describeAudience(audienceClassIds, classes)}`}
      age={sentAt ? formatAge(sentAt, now, facility.timezone) : "Draft"}
    >
      {children}
    </StripCard>
  );
}
