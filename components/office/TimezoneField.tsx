import Globe from "lucide-react-native/icons/globe";
import { useState } from "react";
import { formatTimezone, searchTimezones } from "../../domain/office/timezoneSearch";
import { formatTimeInZone } from "../../domain/time/timeText";
import { formatDate, getDateInZone } from "../../domain/time/zonedTime";
import { useNow } from "../../hooks/useNow";
import { AppText } from "../ui/AppText";
import { Field } from "../ui/Field";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Column } from "../ui/Stack";
import { SearchField } from "./SearchField";

interface TimezoneFieldProps {
  value: string;
  error?: string;
  onChange(timezone: string): void;
}

export function TimezoneField({ value, error, onChange }: TimezoneFieldProps) {
  const now = useNow();
  const [query, setQuery] = useState("");
  const results = query.trim() === "" ? null : searchTimezones(query);

  function chooseTimezone(timezone: string) {
    setQuery("");
    onChange(timezone);
  }

  return (
    <Field
      label="Time zone"
      hint="Every device shows this zone’s time, and days end at its midnight."
      error={error}
    >
      <Column gap="small">
        <ListRow
          title={formatTimezone(value)}
          subtitle={`Now ${formatTimeInZone(now, value)} on ${formatDate(getDateInZone(now, value))}`}
          leading={<IconTile glyph={Globe} />}
        />
        <SearchField label="Search by city or country" value={query} onChange={setQuery} />
        {results?.length === 0 && (
          <AppText color="secondaryText">Nothing matches. Try your country or its largest city.</AppText>
        )}
        {results?.map(({ timezone, description }) => (
          <ListRow
            key={timezone}
            title={formatTimezone(timezone)}
            subtitle={description}
            trailing={<AppText variant="strong">{formatTimeInZone(now, timezone)}</AppText>}
            onPress={() => chooseTimezone(timezone)}
          />
        ))}
      </Column>
    </Field>
  );
}
