import { deleteApp } from "firebase/app";
import { parseArgs } from "node:util";
import * as v from "valibot";
import { defineTypedTemperature } from "../../domain/book/temperature";
import { defineText } from "../../domain/schemas";
import { typedTimeSchema } from "../../domain/time/timeText";
import { isPermissionError } from "../../lib/firebase/errors";
import { connectAdminToEmulators } from "../emulatorAdmin";
import { DEMO_FACILITY_CODE } from "../seed/demoPeople";
import { fetchPushes } from "../standIns/pushLog";
import { formatDailyEntry, formatGuardian, formatNotice, formatPush } from "./formatOutput";
import { findPerson, listGuardians, signInGuardian, type GuardianSession } from "./guardianSession";
import { readDailyEntries, readNotices, sendParentEntry } from "./parentApp";

export const USAGE = `Acts as the parent app, through the security rules, while \`npm run dev\` is running.

  npm run parent -- list               guardians and their children
  npm run parent -- send GUARDIAN      send today's parent entry
  npm run parent -- read GUARDIAN      show entries and notices, and mark them read
  npm run parent -- pushes GUARDIAN    list the pushes received

Add --facility CODE for a facility other than ${DEMO_FACILITY_CODE}. For example:

  npm run parent -- send "Keiko Ito" --child Ben --message "Running late" --sleep 20:30-6:15 --breakfast Toast --temperature 36.7`;

const OPTIONS = {
  facility: { type: "string", default: DEMO_FACILITY_CODE },
  child: { type: "string", default: "" },
  message: { type: "string", default: "" },
  sleep: { type: "string", default: "" },
  breakfast: { type: "string", default: "" },
  temperature: { type: "string", default: "" },
} as const;
type OptionValues = Record<keyof typeof OPTIONS, string>;

const sleepSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split("-")),
  v.length(2, "Give --sleep as two times, such as 20:30-6:15."),
  v.tuple([typedTimeSchema, typedTimeSchema]),
  v.transform(([from, to]) => ({ from, to })),
);

function listChildren({ guardian }: GuardianSession) {
  return Object.entries(guardian.childNames).map(([id, name]) => ({ id, name }));
}

async function runSend(session: GuardianSession, options: OptionValues): Promise<string> {
  const children = listChildren(session);
  if (children.length > 1 && !options.child)
    throw new Error(`Choose a child with --child. ${formatGuardian(session.guardian)}.`);
  const child = findPerson(children, options.child);
  await sendParentEntry(session, child.id, {
    message: v.parse(defineText(2000, "Give a --message."), options.message),
    sleepHome: options.sleep ? v.parse(sleepSchema, options.sleep) : null,
    breakfast: v.parse(defineText(200), options.breakfast) || null,
    temperature: v.parse(defineTypedTemperature(session.facility.temperatureUnit), options.temperature),
  }).catch((error: unknown) => {
    throw isPermissionError(error)
      ? new Error(
          `The security rules refused the write: only its author can change today's entry for ${child.name}.`,
        )
      : error;
  });
  return `Sent today's entry for ${child.name} as ${session.guardian.name}.`;
}

async function runRead(session: GuardianSession): Promise<string> {
  const sections: string[] = [];
  for (const child of listChildren(session)) {
    const entries = await readDailyEntries(session, child.id);
    sections.push(...entries.map((entry) => formatDailyEntry(entry, child.name, session.facility)));
  }
  sections.push(...(await readNotices(session)).map(formatNotice));
  return sections.join("\n\n") || "Staff have sent nothing yet.";
}

async function runPushes({ pushToken, facility }: GuardianSession): Promise<string> {
  const pushes = await fetchPushes(pushToken);
  return pushes.map((push) => formatPush(push, facility)).join("\n\n") || "No pushes yet.";
}

const GUARDIAN_COMMANDS = new Map([
  ["send", runSend],
  ["read", runRead],
  ["pushes", runPushes],
]);

/** Returns the text to print. Bad input throws an error whose message says what to change. */
export async function runParentCommand(args: string[]): Promise<string> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const [commandName = "", ...nameWords] = positionals;
  const facilityId = values.facility.toLowerCase();
  connectAdminToEmulators();
  if (commandName === "list")
    return (
      (await listGuardians(facilityId)).map(formatGuardian).join("\n") || `No guardians at ${facilityId}.`
    );

  const runCommand = GUARDIAN_COMMANDS.get(commandName);
  if (!runCommand || nameWords.length === 0) throw new Error(USAGE);
  const session = await signInGuardian(facilityId, nameWords.join(" "));
  return runCommand(session, values).finally(() => deleteApp(session.client.auth.app));
}
