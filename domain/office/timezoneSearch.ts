import { rawTimeZones, type RawTimeZone } from "@vvo/tzdb";
import { isValidTimezone } from "../time/zonedTime";
import { getSearchKey } from "./inputs";
import { filterBySearch } from "./search";

const MAX_RESULT_COUNT = 12;

interface TimezoneChoice {
  timezone: string;
  description: string;
}

export function formatTimezone(timezone: string): string {
  return timezone.replace(/_/g, " ");
}

function getSearchText({
  group,
  alternativeName,
  countryName,
  mainCities,
  abbreviation,
}: RawTimeZone): string {
  return [...group, ...mainCities, alternativeName, countryName, abbreviation].join(" ");
}

/** Searches by city, country or zone name. The list is bundled, because Hermes lacks `Intl.supportedValuesOf`. */
export function searchTimezones(query: string): TimezoneChoice[] {
  const isExactMatch = ({ countryName, mainCities }: RawTimeZone) =>
    [countryName, ...mainCities].map(getSearchKey).includes(getSearchKey(query));
  const matches = filterBySearch(rawTimeZones, query, getSearchText);
  return [...new Set([...matches.filter(isExactMatch), ...matches])]
    .slice(0, MAX_RESULT_COUNT)
    .flatMap(({ name, group, alternativeName, countryName }) => {
      // Some platforms know a zone only by an older name, such as Asia/Calcutta.
      const timezone = [name, ...group].find(isValidTimezone);
      return timezone ? [{ timezone, description: `${countryName} · ${alternativeName}` }] : [];
    });
}
