import * as v from "valibot";
import { parseTypedTime, typedTimeSchema } from "../time/timeText";

/** 1:00 to 5:59 with no leading zero and no am or pm, which staff often type for the afternoon. */
function isAmbiguousTime(text: string): boolean {
  const time = parseTypedTime(text);
  return time !== null && time < "06:00" && !/^\s*0|a/i.test(text.normalize("NFKC"));
}

export const napFormSchema = v.object({
  // A start that is 12 hours early would put missed checks in the sleep log, and nothing removes those.
  start: v.pipe(
    v.string(),
    v.check((text) => !isAmbiguousTime(text), "Add am or pm, or type a 24-hour time such as 13:15."),
    typedTimeSchema,
  ),
  end: v.pipe(
    v.string(),
    v.transform((text) => text.trim() || null),
    v.nullable(typedTimeSchema),
  ),
});
