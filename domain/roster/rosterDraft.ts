import type { Child } from "../office/child";
import type { ClassRoom } from "../office/classRoom";
import type { Facility } from "../office/facility";
import type { Guardian } from "../office/guardian";
import { getPhoneKey, getSearchKey } from "../office/inputs";
import { getClassKey } from "./nameText";
import { formatLocation, type RosterChild, type RosterGuardian } from "./rosterFile";

/** The digits that a number keeps with or without its country and area codes. */
const LOCAL_DIGIT_COUNT = 7;

export type DraftChild = Pick<
  Child,
  "id" | "name" | "classId" | "birthDate" | "allergies" | "schedule" | "guardianIds" | "active"
>;
export type DraftGuardian = Pick<Guardian, "id" | "name" | "phone" | "childNames">;

export interface StoredRoster {
  facility: Facility;
  classes: ClassRoom[];
  children: Child[];
  guardians: Guardian[];
}

/** The same `seed` gives the same id for the same facility and file, so a repeated import finds its own documents. */
export type IdFactory = (seed: string) => string;

/** Documents by id and by any number of lookup keys. */
class DocumentIndex<TQuery, TDocument extends TQuery & { id: string }> {
  private readonly documentsById = new Map<string, TDocument>();
  private readonly idsByKey = new Map<string, Set<string>>();

  constructor(private readonly listKeys: (query: TQuery) => (string | null)[]) {}

  add(document: TDocument): void {
    this.documentsById.set(document.id, document);
    for (const key of this.listKeys(document))
      if (key) this.idsByKey.set(key, (this.idsByKey.get(key) ?? new Set<string>()).add(document.id));
  }

  get(id: string): TDocument | undefined {
    return this.documentsById.get(id);
  }

  getAll(ids: Iterable<string>): TDocument[] {
    return [...ids].flatMap((id) => this.documentsById.get(id) ?? []);
  }

  /** The documents that share at least one key with `query`. */
  findSimilar(query: TQuery): TDocument[] {
    return this.getAll(
      new Set(this.listKeys(query).flatMap((key) => [...(this.idsByKey.get(key ?? "") ?? [])])),
    );
  }
}

/** The stored roster with the rows planned so far applied, so that a row can match what an earlier row adds. */
export class RosterDraft {
  readonly classes: ClassRoom[];
  readonly children = new DocumentIndex<Pick<Child, "name" | "birthDate">, DraftChild>(
    ({ name, birthDate }) => [getSearchKey(name), birthDate],
  );
  readonly guardians = new DocumentIndex<RosterGuardian, DraftGuardian>(({ name, phone }) => [
    name && getSearchKey(name),
    phone && getPhoneKey(phone).slice(-LOCAL_DIGIT_COUNT),
  ]);
  /** The children and guardians that a planned row names. */
  readonly plannedIds = new Set<string>();

  constructor(
    readonly stored: StoredRoster,
    readonly createId: IdFactory,
  ) {
    this.classes = [...stored.classes];
    for (const child of stored.children) this.children.add(child);
    for (const guardian of stored.guardians) this.guardians.add(guardian);
  }

  /** The id of the child that `row` adds, or added in an earlier import of the same file. */
  getRowId(row: RosterChild): string {
    return this.createId(`child|${formatLocation(row)}|${row.name}|${row.className}`);
  }

  getClassName(classId: string): string {
    return this.classes.find(({ id }) => id === classId)?.name ?? "";
  }

  /** The class called `name`, or a new one that `applyRow` will add. */
  resolveClass(name: string): ClassRoom {
    const key = getClassKey(name);
    const id = this.createId(`class|${key}`);
    const sortOrder = Math.max(-1, ...this.classes.map((classRoom) => classRoom.sortOrder)) + 1;
    return (
      this.classes.find((classRoom) => classRoom.name === name) ??
      this.classes.find((classRoom) => getClassKey(classRoom.name) === key || classRoom.id === id) ?? {
        id,
        facilityId: this.stored.facility.id,
        name,
        sortOrder,
        sleepCheckMinutes: null,
      }
    );
  }

  applyRow(child: DraftChild, classRoom: ClassRoom, guardians: DraftGuardian[]): void {
    if (!this.classes.includes(classRoom)) this.classes.push(classRoom);
    this.children.add(child);
    for (const guardian of guardians)
      this.guardians.add({ ...guardian, childNames: { ...guardian.childNames, [child.id]: child.name } });
    for (const { id } of [child, ...guardians]) this.plannedIds.add(id);
  }
}
