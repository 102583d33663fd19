import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { fieldOverrides, indexes } from "../../firestore.indexes.json";
import { DATE } from "../../test/builders/attendance";
import { buildStaffUser } from "../../test/builders/office";

// The emulator answers any query. Production refuses one that has no index.
const EQUALITY_OPERATORS = ["==", "in"];
const ARRAY_OPERATORS = ["array-contains", "array-contains-any"];

const DEFAULT_ARGUMENTS = [["id", DATE]];
const ARGUMENTS_BY_SOURCE = {
  getChildrenAttendanceSource: [[["amara"], DATE]],
  getPostFeedSource: [
    [buildStaffUser(), 20],
    [buildStaffUser({ role: "admin" }), 20],
  ],
};

/** The query of every function that a `lib/<subject>/sources.ts` exports. */
const QUERIES = readdirSync(path.join(__dirname, ".."))
  .map((subject) => path.join(__dirname, "..", subject, "sources.ts"))
  .filter((file) => existsSync(file))
  .flatMap((file) => Object.entries(jest.requireActual(file)))
  .filter(([, value]) => typeof value === "function")
  .flatMap(([name, getSource]) =>
    (ARGUMENTS_BY_SOURCE[name] ?? DEFAULT_ARGUMENTS).map((args) => [name, getSource(...args).target]),
  )
  .filter(([, target]) => "collection" in target);

/** Firestore merges single-field indexes for equality filters. A sort or a range beside them needs a composite one. */
function getCompositeIndex({ collection, filters = [], orderBy }) {
  const matches = filters.filter(([, operator]) =>
    [...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(operator),
  );
  const [sortField, direction] = orderBy ?? filters.find((filter) => !matches.includes(filter)) ?? [];
  if (!sortField || matches.length === 0) return null;
  return {
    collectionGroup: collection,
    queryScope: "COLLECTION",
    fields: [
      ...matches.map(([fieldPath, operator]) =>
        ARRAY_OPERATORS.includes(operator)
          ? { fieldPath, arrayConfig: "CONTAINS" }
          : { fieldPath, order: "ASCENDING" },
      ),
      { fieldPath: sortField, order: direction === "desc" ? "DESCENDING" : "ASCENDING" },
    ],
  };
}

test.each(QUERIES.filter(([, target]) => getCompositeIndex(target)))(
  "%s has its composite index",
  (_name, target) => {
    expect(indexes).toContainEqual(getCompositeIndex(target));
  },
);

test("no query names a field that is exempt from indexing", () => {
  const queriedFields = QUERIES.flatMap(([, { collection, filters = [], orderBy }]) =>
    [...filters, ...(orderBy ? [orderBy] : [])].map(([field]) => `${collection}.${field}`),
  );
  const exemptFields = fieldOverrides.map(
    ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
  );
  expect(queriedFields.filter((field) => exemptFields.includes(field))).toEqual([]);
});
