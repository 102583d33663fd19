import type { Notice } from "../../../domain/notices/notice";
import type { TimeOfDay } from "../../../domain/schemas";
import { LUNCHES } from "./entryTexts";

export interface DemoNotice extends Pick<Notice, "id" | "title" | "body" | "category" | "audienceClassIds"> {
  daysAgo: number;
  time: TimeOfDay;
  /** Null for a draft. Each read runs a trigger, so most audiences are small. */
  readProbability: number | null;
  pdf?: { name: string; lines: string[] };
}

export const DEMO_NOTICES: DemoNotice[] = [
  {
    id: "road-closed",
    title: "Front gate closed today",
    body: "A water main has burst on Maple Lane. Everyone is safe and we are open as usual. Please collect from the garden gate on Birch Street.",
    category: "emergency",
    audienceClassIds: [],
    daysAgo: 0,
    time: "08:48",
    readProbability: 0.65,
  },
  {
    id: "farm-visit",
    title: "Farm visit next week",
    body: "Boots, a raincoat and a named water bottle, please. The plan for the day is attached.",
    category: "letter",
    audienceClassIds: ["robins"],
    daysAgo: 1,
    time: "14:10",
    readProbability: 0.8,
    pdf: {
      name: "farm-visit.pdf",
      lines: [
        "Dear Robins families,",
        "",
        "Next week we visit the goats and hens at Bramble Hill Farm.",
        "The bus leaves at 10:15, and we are back in time for our nap.",
        "",
        "Please pack boots, a raincoat and a named water bottle.",
        "We bring lunch, and every child’s medication travels with us.",
        "",
        "Maria Santos, Maple Lane Daycare",
      ],
    },
  },
  {
    id: "sleep-sacks",
    title: "Please label sleep sacks",
    body: "We now have four in the same shade of gray. A name on the tag helps each one get home.",
    category: "letter",
    audienceClassIds: ["wrens"],
    daysAgo: 6,
    time: "13:30",
    readProbability: 1,
  },
  {
    id: "menu",
    title: "Next month’s menu",
    body: "Here are next month’s lunches. Tell us if your child’s allergies have changed.",
    category: "letter",
    audienceClassIds: [],
    daysAgo: 1,
    time: "16:20",
    readProbability: null,
    pdf: { name: "menu.pdf", lines: LUNCHES.map((lunch, index) => `Day ${index + 1}: ${lunch}`) },
  },
];
