import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { RegisterColumn } from "../../../domain/reports/register";
import { TOTAL_HEADINGS } from "../../../domain/reports/reportText";
import { formatDate } from "../../../domain/time/zonedTime";
import type { GridLayout, GridPaging } from "../../../hooks/reports/useGridLayout";
import { AppText } from "../../ui/AppText";
import { IconButton } from "../../ui/IconButton";
import { Row } from "../../ui/Stack";
import { GridLine } from "./GridLine";

function renderDate({ date }: RegisterColumn) {
  return (
    <>
      <AppText variant="badge" color="secondaryText">
        {formatDate(date, "ccccc")}
      </AppText>
      <AppText variant="captionStrong">{formatDate(date, "d")}</AppText>
    </>
  );
}

export function GridHeading({ layout, paging }: { layout: GridLayout; paging: GridPaging }) {
  const { hasEarlierDates, hasLaterDates, shiftPage } = paging;
  const isPaged = hasEarlierDates || hasLaterDates;
  const months = new Set(layout.columns.map(({ date }) => formatDate(date, "LLL")));
  return (
    <GridLine isShaded layout={layout} renderCell={renderDate} totalTexts={TOTAL_HEADINGS}>
      <Row gap="none">
        {isPaged && (
          <IconButton
            icon={ChevronLeft}
            label="Earlier days"
            disabled={!hasEarlierDates}
            onPress={() => shiftPage(-1)}
          />
        )}
        <AppText variant="captionStrong">{[...months].join("\n")}</AppText>
        {isPaged && (
          <IconButton
            icon={ChevronRight}
            label="Later days"
            disabled={!hasLaterDates}
            onPress={() => shiftPage(1)}
          />
        )}
      </Row>
    </GridLine>
  );
}
