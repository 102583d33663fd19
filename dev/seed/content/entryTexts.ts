import type { SceneName } from "../media/scenes";

export const BREAKFASTS = ["Porridge", "Toast and banana", "Cereal and berries", "Rice and fruit"];
export const SNACKS = ["apple slices", "rice cakes", "melon", "carrot sticks", "banana"];
export const LUNCHES = [
  "lentil stew, bread, pear",
  "tomato pasta, peas",
  "chicken and rice, broccoli",
  "bean chili, corn",
  "baked fish, potatoes",
  "pumpkin soup, oat roll",
];

export const PARENT_MESSAGES = [
  "Slept well and in a great mood.",
  "A slow start this morning. May need an early nap.",
  "Fresh spare clothes are in the bag.",
  "Woke once in the night but settled quickly.",
  "Not very hungry at breakfast, so may want a bigger snack.",
  "All well at home. Thank you for yesterday!",
];

export const ACTIVITIES: { note: string; scene: SceneName }[] = [
  { note: "We built towers and counted the blocks before they fell.", scene: "blocks" },
  { note: "We painted rainbows with sponges and big brushes.", scene: "painting" },
  { note: "We watered the flowers and looked for ladybugs.", scene: "garden" },
  { note: "We sailed boats in the water tray to see what floats.", scene: "boats" },
];

/** Each follows the child's first name. */
export const CHILD_REMARKS = [
  "did not want to stop for lunch.",
  "helped tidy up without being asked.",
  "watched at first, then joined in happily.",
  "took turns beautifully.",
  "asked for the bear story twice afterwards.",
];

export const INFANT_REMARKS = [
  "enjoyed tummy time and reached for the mirror.",
  "babbled all through song time.",
  "loved watching the bubbles.",
  "was content and cuddly all day.",
];

/** The notes in today's entries. */
export const MORNING_NOTES_BY_CHILD_ID: Record<string, { note: string; scenes: SceneName[] }> = {
  amara: {
    note: "Built a tall tower with Gia, then painted a rainbow for Grandma.",
    scenes: ["blocks", "painting"],
  },
  finn: { note: "A short and happy morning. Finn watered the flowers before he left.", scenes: ["garden"] },
  hugo: { note: "Showed everyone his snail shell at circle time.", scenes: [] },
};
