import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import type { Meal, Nap, Toilet } from "../../domain/book/entryRecord";
import type { TimeOfDay } from "../../domain/schemas";
import { addDays, getTimeInZone } from "../../domain/time/zonedTime";
import { getFirstName } from "./buildRoster";
import { INFANT_CLASS_ID } from "./content/classes";
import {
  ACTIVITIES,
  CHILD_REMARKS,
  INFANT_REMARKS,
  LUNCHES,
  MORNING_NOTES_BY_CHILD_ID,
  SNACKS,
} from "./content/entryTexts";
import { SLEEPING_CHILD_IDS } from "./content/morning";
import { addMinutes, type DemoRoster } from "./demoRoster";
import type { SceneName } from "./media/scenes";
import { createRandom, type Random } from "./random";

/** Long enough for one sleep check to have been made, with the next not yet due. */
const MINUTES_ASLEEP = 17;
/** Children who are due later have had breakfast at home. */
const LATEST_BREAKFAST_ARRIVAL = "08:15";
const WEIGHTED_AMOUNTS: Meal["amount"][] = ["all", "all", "all", "all", "most", "most", "half", "little"];

/** What an entry will hold, before its rows have ids and authors. */
export interface EntryPlan {
  meals: Pick<Meal, "item" | "amount">[];
  naps: Pick<Nap, "start" | "end">[];
  toilets: Pick<Toilet, "at" | "type">[];
  temperature: number | null;
  note: string;
  scenes: SceneName[];
}

function planMeals(items: string[], random: Random): EntryPlan["meals"] {
  return items.map((item) => ({ item, amount: random.pickItem(WEIGHTED_AMOUNTS) }));
}

function drawTimeInHour(hour: number, random: Random): TimeOfDay {
  return `${hour}:${random.drawInteger(2, 9) * 5}`;
}

function drawTemperature(random: Random): number {
  return random.drawInteger(364, 370) / 10;
}

function planMorning({ now, facility }: DemoRoster, day: AttendanceDay, arrivedAt: Date): EntryPlan | null {
  if (!day.expectedIn || day.expectedIn > LATEST_BREAKFAST_ARRIVAL) return null;
  const random = createRandom(day.id);
  const isInfant = day.classId === INFANT_CLASS_ID;
  const noteAndScenes = MORNING_NOTES_BY_CHILD_ID[day.childId];
  const hasCareRows = isInfant || noteAndScenes !== undefined;
  const napStart = getTimeInZone(addMinutes(now, -MINUTES_ASLEEP), facility.timezone);
  const diaperTime = getTimeInZone(addMinutes(arrivedAt, 20), facility.timezone);
  return {
    meals: planMeals([isInfant ? "Bottle · 150 ml" : "Breakfast · oatmeal, pear"], random),
    naps: SLEEPING_CHILD_IDS.includes(day.childId) ? [{ start: napStart, end: null }] : [],
    toilets: hasCareRows ? [{ at: diaperTime, type: "diaper" }] : [],
    temperature: hasCareRows ? drawTemperature(random) : null,
    note: "",
    scenes: [],
    ...noteAndScenes,
  };
}

function planFullDay({ today }: DemoRoster, day: AttendanceDay): EntryPlan {
  const random = createRandom(day.id);
  const menuRandom = createRandom(day.date);
  const lunch = `Lunch · ${menuRandom.pickItem(LUNCHES)}`;
  const snack = `Snack · ${menuRandom.pickItem(SNACKS)}`;
  const firstName = getFirstName(day.childName);
  const naps = [
    { start: drawTimeInHour(12, random), end: drawTimeInHour(random.drawInteger(13, 14), random) },
  ];

  if (day.classId === INFANT_CLASS_ID) {
    return {
      meals: planMeals(["Bottle · 150 ml", "Lunch · vegetable purée", "Bottle · 120 ml"], random),
      naps,
      toilets: [drawTimeInHour(10, random), "12:00", "14:50"].map((at) => ({ at, type: "diaper" })),
      temperature: drawTemperature(random),
      note: `${firstName} ${random.pickItem(INFANT_REMARKS)}`,
      scenes: [],
    };
  }

  const activity = createRandom(`${day.classId}/${day.date}`).pickItem(ACTIVITIES);
  // Each photo is an upload, so only some of yesterday's entries have one.
  const hasPhoto = day.date === addDays(today, -1) && random.drawBoolean(0.25);
  return {
    meals: planMeals([snack, lunch], random),
    naps,
    toilets: [{ at: drawTimeInHour(10, random), type: random.pickItem(["urine", "urine", "stool"]) }],
    temperature: random.drawBoolean(0.3) ? drawTemperature(random) : null,
    note: `${activity.note} ${firstName} ${random.pickItem(CHILD_REMARKS)}`,
    scenes: hasPhoto ? [activity.scene] : [],
  };
}

/** Null when staff have written nothing for `day`. */
export function planEntry(roster: DemoRoster, day: AttendanceDay): EntryPlan | null {
  if (!day.arrivedAt) return null;
  return day.date === roster.today ? planMorning(roster, day, day.arrivedAt) : planFullDay(roster, day);
}
