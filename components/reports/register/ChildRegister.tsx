import type { DateRange } from "../../../domain/reports/dateRange";
import type { RegisterRow } from "../../../domain/reports/register";
import type { LocalDate } from "../../../domain/schemas";
import { useGridLayout } from "../../../hooks/reports/useGridLayout";
import { ReportList } from "../ReportList";
import { ChildLine } from "./ChildLine";
import { GridHeading } from "./GridHeading";
import { RegisterDayCard } from "./RegisterDayCard";
import { TotalLine } from "./TotalLine";

interface ChildRegisterProps {
  /** One child's row in each class that they were in. */
  rows: RegisterRow[];
  range: DateRange;
  onOpenDay(day: { classId: string; childId: string; date: LocalDate }): void;
}

/** One child's line of the grid, followed by a card for each of their days. */
export function ChildRegister({ rows, range, onOpenDay }: ChildRegisterProps) {
  const { layout, paging } = useGridLayout(range, rows.length);
  const items = rows
    .flatMap(({ classId, childId, days }) => days.map((day) => ({ classId, childId, day })))
    .sort((first, second) => first.day.date.localeCompare(second.day.date));

  const grid = (
    <>
      <GridHeading layout={layout} paging={paging} />
      {rows.map((row) => (
        // The screen's header already names the child, so each line is named after its class.
        <ChildLine key={row.classId} row={{ ...row, name: row.className }} layout={layout} />
      ))}
      {rows.length > 1 && <TotalLine label="Total" rows={rows} layout={layout} />}
    </>
  );
  return (
    <ReportList
      header={grid}
      items={items}
      getKey={({ day }) => day.date}
      renderCard={({ day, ...ids }) => (
        <RegisterDayCard day={day} onPress={() => onOpenDay({ ...ids, date: day.date })} />
      )}
    />
  );
}
