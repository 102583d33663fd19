import type { Appearance } from "../media/drawAvatar";

export interface DemoChild extends Appearance {
  /** The lower-cased first name is the child's id. */
  name: string;
  /** First names. Guardians share the child's surname, so siblings list the same ones. */
  guardians: string[];
  due: string;
}

export interface DemoClass {
  id: string;
  name: string;
  sleepCheckMinutes: number | null;
  minAgeMonths: number;
  children: DemoChild[];
}

export const INFANT_CLASS_ID = "wrens";

export const DEMO_CLASSES: DemoClass[] = [
  {
    id: "robins",
    name: "Robins",
    sleepCheckMinutes: null,
    minAgeMonths: 24,
    children: [
      { name: "Amara Okoye", guardians: ["Ada", "Chidi"], due: "08:00", hair: "puffs", skin: "deep" },
      { name: "Ben Ito", guardians: ["Keiko", "Marcus"], due: "08:15", hair: "fringe", skin: "light" },
      { name: "Clara Voss", guardians: ["Helen"], due: "08:30", hair: "bob", skin: "fair" },
      { name: "Dev Rao", guardians: ["Anika"], due: "08:30", hair: "parted", skin: "brown" },
      { name: "Elif Kaya", guardians: ["Selin"], due: "09:45", hair: "bunches", skin: "tan" },
      { name: "Finn Walsh", guardians: ["Niamh"], due: "07:30", hair: "curls", skin: "fair" },
      { name: "Gia Russo", guardians: ["Paola", "Dana"], due: "08:00", hair: "bun", skin: "light" },
      { name: "Hugo Lima", guardians: ["Rafael"], due: "08:15", hair: "curls", skin: "brown" },
      { name: "Ivy Chen", guardians: ["Wen"], due: "10:00", hair: "bob", skin: "light" },
      { name: "Jonas Berg", guardians: ["Astrid"], due: "08:30", hair: "parted", skin: "fair" },
      { name: "Kofi Mensah", guardians: ["Efua"], due: "07:45", hair: "curls", skin: "deep" },
      { name: "Lucía Ortega", guardians: ["Inés"], due: "08:15", hair: "bunches", skin: "tan" },
    ],
  },
  {
    id: INFANT_CLASS_ID,
    name: "Wrens",
    sleepCheckMinutes: 15,
    minAgeMonths: 6,
    children: [
      { name: "Arlo Bennett", guardians: ["Grace"], due: "07:30", hair: "tuft", skin: "fair" },
      { name: "Esme Laurent", guardians: ["Camille"], due: "08:00", hair: "tuft", skin: "light" },
      { name: "Idris Farah", guardians: ["Hodan"], due: "07:45", hair: "tuft", skin: "deep" },
      { name: "Mei Tanaka", guardians: ["Yumi"], due: "08:00", hair: "fringe", skin: "light" },
      { name: "Nico Russo", guardians: ["Paola", "Dana"], due: "08:00", hair: "tuft", skin: "light" },
      { name: "Opal Whitaker", guardians: ["Jess"], due: "10:00", hair: "tuft", skin: "tan" },
      { name: "Rumi Shirazi", guardians: ["Laleh"], due: "07:45", hair: "parted", skin: "tan" },
      { name: "Zuri Okoye", guardians: ["Ada", "Chidi"], due: "08:00", hair: "puffs", skin: "deep" },
    ],
  },
  {
    id: "larks",
    name: "Larks",
    sleepCheckMinutes: null,
    minAgeMonths: 36,
    children: [
      { name: "Aisha Rahman", guardians: ["Farida"], due: "08:00", hair: "bunches", skin: "brown" },
      { name: "Bruno Silva", guardians: ["Tiago"], due: "08:15", hair: "curls", skin: "tan" },
      { name: "Cora Whitaker", guardians: ["Jess"], due: "10:00", hair: "bun", skin: "tan" },
      { name: "Dylan Price", guardians: ["Owen"], due: "08:00", hair: "fringe", skin: "fair" },
      { name: "Emil Novak", guardians: ["Petra"], due: "07:30", hair: "parted", skin: "light" },
      { name: "Freya Lund", guardians: ["Signe"], due: "08:30", hair: "bunches", skin: "fair" },
      { name: "Hana Park", guardians: ["Jiwoo"], due: "08:30", hair: "bob", skin: "light" },
      { name: "Isaac Levy", guardians: ["Miriam"], due: "07:45", hair: "curls", skin: "light" },
      { name: "Jade Thompson", guardians: ["Renée"], due: "08:15", hair: "puffs", skin: "brown" },
      { name: "Kai Mahoe", guardians: ["Leilani"], due: "08:45", hair: "parted", skin: "brown" },
      { name: "Lena Fischer", guardians: ["Katrin"], due: "08:00", hair: "bob", skin: "fair" },
      { name: "Mateo Cruz", guardians: ["Elena"], due: "07:30", hair: "fringe", skin: "tan" },
      { name: "Nia Brooks", guardians: ["Andre"], due: "08:45", hair: "bun", skin: "deep" },
      { name: "Zoë Dubois", guardians: ["Luc"], due: "08:15", hair: "bob", skin: "light" },
    ],
  },
  {
    id: "finches",
    name: "Finches",
    sleepCheckMinutes: null,
    minAgeMonths: 50,
    children: [
      { name: "Anya Petrov", guardians: ["Irina"], due: "08:15", hair: "bun", skin: "fair" },
      { name: "Caleb Bennett", guardians: ["Grace"], due: "07:30", hair: "parted", skin: "fair" },
      { name: "Diya Rao", guardians: ["Anika"], due: "08:30", hair: "bunches", skin: "brown" },
      { name: "Ezra Cole", guardians: ["Naomi"], due: "08:00", hair: "curls", skin: "deep" },
      { name: "Felix Moreau", guardians: ["Adèle"], due: "08:45", hair: "fringe", skin: "light" },
      { name: "Greta Berg", guardians: ["Astrid"], due: "08:30", hair: "bunches", skin: "fair" },
      { name: "Imani Njoroge", guardians: ["Wanjiru"], due: "08:00", hair: "puffs", skin: "deep" },
      { name: "Leo O’Brien", guardians: ["Ciara"], due: "08:15", hair: "curls", skin: "fair" },
      { name: "Maya Singh", guardians: ["Harpreet"], due: "07:45", hair: "bob", skin: "brown" },
      { name: "Minh Tran", guardians: ["Linh"], due: "08:00", hair: "fringe", skin: "tan" },
      { name: "Omar Aziz", guardians: ["Samira"], due: "08:30", hair: "parted", skin: "tan" },
      { name: "Poppy Ellis-Grant", guardians: ["Tom"], due: "09:45", hair: "bob", skin: "fair" },
      { name: "Rosa Delgado", guardians: ["Marta"], due: "08:15", hair: "bun", skin: "tan" },
      { name: "Tariq Farah", guardians: ["Hodan"], due: "07:45", hair: "curls", skin: "deep" },
      { name: "Willa Hart", guardians: ["Beth"], due: "08:45", hair: "bunches", skin: "light" },
      { name: "Yusuf Demir", guardians: ["Emre"], due: "08:00", hair: "parted", skin: "light" },
    ],
  },
];
