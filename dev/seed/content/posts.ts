import type { PostContent } from "../../../domain/board/staffPost";
import type { TimeOfDay } from "../../../domain/schemas";
import type { SceneName } from "../media/scenes";

export interface DemoPost extends Omit<PostContent, "imagePath"> {
  id: string;
  authorLoginId: string;
  daysAgo: number;
  time: TimeOfDay;
  /** Those who have seen the post and, if it is a handover, acknowledged it. */
  readerLoginIds: string[];
  scene?: SceneName;
}

export const DEMO_POSTS: DemoPost[] = [
  {
    id: "garden-gate",
    authorLoginId: "maria",
    text: "The road is closed outside, so pick-up is at the garden gate today. Parents have been told. I’ll be at the gate from 15:15.",
    classIds: [],
    handover: false,
    daysAgo: 0,
    time: "08:52",
    readerLoginIds: ["sam", "theo", "priya"],
  },
  {
    id: "teething",
    authorLoginId: "wanda",
    text: "Zuri is teething and slept badly. Her teether is in the fridge, and her next bottle is due at 11:00.",
    classIds: ["wrens"],
    handover: true,
    daysAgo: 0,
    time: "08:25",
    readerLoginIds: ["maria"],
  },
  {
    id: "paintings",
    authorLoginId: "sam",
    text: "The rainbow paintings are on the drying rack. Please send them home tomorrow.",
    classIds: ["robins"],
    handover: true,
    daysAgo: 1,
    time: "16:45",
    readerLoginIds: ["noor", "maria"],
  },
  {
    id: "flowers",
    authorLoginId: "theo",
    text: "The Larks’ flowers are out! Bring your class by. Watering cans are in the shed.",
    classIds: [],
    handover: false,
    daysAgo: 2,
    time: "11:20",
    readerLoginIds: ["noor", "sam", "priya", "june", "maria"],
    scene: "garden",
  },
  {
    id: "drill",
    authorLoginId: "maria",
    text: "Thank you for a calm fire drill. Every child was counted in under four minutes.",
    classIds: [],
    handover: false,
    daysAgo: 3,
    time: "11:30",
    readerLoginIds: ["noor", "sam", "wanda", "theo", "priya", "june"],
  },
];
