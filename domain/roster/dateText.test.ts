import { listPossibleDateOrders, listPossibleDates } from "./dateOrder";

const TODAY = "2027-01-08";

function readDates(...texts) {
  const orders = listPossibleDateOrders(texts, TODAY);
  return texts.map((text) => listPossibleDates(text, orders));
}

test.each([
  "2023-04-15",
  "2023/4/15",
  "2023.04.15",
  "2023年4月15日",
  "２０２３／０４／１５",
  "20230415",
  "2023-04-15T00:00:00.000Z",
  "15/04/2023",
  "15.4.2023",
  "15-04-23",
  "4/15/23",
  "4/15/2023 12:00:00 AM",
  "15-Apr-23",
  "15APR2023",
  "15th of April, 2023",
  "Apr. 15, 2023",
  "Saturday, April 15th 2023",
  "45031",
])("%s is 15 April 2023", (text) => {
  expect(readDates(text)).toEqual([["2023-04-15"]]);
});

test.each([
  "31/02/2023",
  "2023-13-01",
  "15/04",
  "April 2023",
  "2023",
  "4",
  "15 Abc 2023",
  "15/04/223",
  "soon",
])("%s is not a date", (text) => {
  expect(readDates(text)).toEqual([[]]);
});

test("a date that reads both ways keeps both readings", () => {
  expect(readDates("03/04/2023")).toEqual([["2023-04-03", "2023-03-04"]]);
});

test("a date whose day equals its month is not ambiguous", () => {
  expect(readDates("05/05/2023")).toEqual([["2023-05-05"]]);
});

test.each([
  ["25/12/2022", "2023-04-03"],
  ["12/25/2022", "2023-03-04"],
])("%s elsewhere in the file makes 03/04/2023 mean %s", (evidence, expected) => {
  expect(readDates("03/04/2023", evidence)[0]).toEqual([expected]);
});

test.each([
  ["an ISO date", ["2022-12-25"]],
  ["an impossible date", ["31/02/2023"]],
  ["dates in both orders", ["25/12/2022", "12/25/2022"]],
])("%s elsewhere in the file cannot settle the order", (_, evidence) => {
  expect(readDates("03/04/2023", ...evidence)[0]).toHaveLength(2);
});

test("a two-digit year may come first when year last gives an unusual age", () => {
  expect(readDates("23-04-05")).toEqual([["2005-04-23", "2023-04-05"]]);
});
