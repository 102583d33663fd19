import type { NotebookDay } from "../../domain/reports/notebook";
import { formatDate } from "../../domain/time/zonedTime";
import { MediaGallery } from "../media/MediaGallery";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";

export function NotebookDayCard({ day }: { day: NotebookDay }) {
  return (
    <Card title={formatDate(day.date)}>
      {day.sections.map(({ label, lines }) => (
        <Field key={label} label={label}>
          <AppText>{lines.join("\n")}</AppText>
        </Field>
      ))}
      {day.photoPaths.length > 0 && <MediaGallery files={day.photoPaths.map((path) => ({ path }))} />}
      <AppText variant="caption" color="secondaryText">
        {day.byline}
      </AppText>
    </Card>
  );
}
