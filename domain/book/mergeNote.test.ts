import fc from "fast-check";
import { mergeNote } from "./mergeNote";

test.each([
  { name: "nobody else wrote", current: "Hi", before: "Hi", after: "Hello", expected: "Hello" },
  { name: "both wrote the same", current: "Hello", before: "", after: "Hello", expected: "Hello" },
  {
    name: "both started the note",
    current: "Ate well",
    before: "",
    after: "Slept",
    expected: "Ate well\nSlept",
  },
  {
    name: "the author goes on typing",
    current: "Ate\nSle",
    before: "Sle",
    after: "Slept",
    expected: "Ate\nSlept",
  },
  {
    name: "the colleague's line came second",
    current: "Sle\nAte",
    before: "Sle",
    after: "Slept",
    expected: "Slept\nAte",
  },
  {
    name: "both changed one line",
    current: "Good day",
    before: "Good",
    after: "Good nap",
    expected: "Good day\nGood nap",
  },
  {
    name: "the author clears their text",
    current: "Ate\nSlept",
    before: "Slept",
    after: "",
    expected: "Ate",
  },
  {
    name: "the colleague cleared the note",
    current: "",
    before: "Ate",
    after: "Ate well",
    expected: "Ate well",
  },
  {
    name: "the author adds a line",
    current: "One\nAte",
    before: "One",
    after: "One\nTwo",
    expected: "One\nTwo\nAte",
  },
])("merging when $name", ({ current, before, after, expected }) => {
  expect(mergeNote(current, before, after)).toBe(expected);
});

test("two people who type at once keep every line, in whichever order their saves arrive", () => {
  const keystroke = fc.record({
    writer: fc.constantFrom("noor", "sam"),
    separator: fc.constantFrom(" ", "\n", "\n\n"),
  });
  const listLines = (text) => text.split("\n").filter(Boolean).sort();
  fc.assert(
    fc.property(fc.array(keystroke, { maxLength: 30 }), (keystrokes) => {
      const textByWriter = { noor: "", sam: "" };
      let note = "";
      keystrokes.forEach(({ writer, separator }, index) => {
        const before = textByWriter[writer];
        textByWriter[writer] = `${before}word${index}${separator}`;
        note = mergeNote(note, before, textByWriter[writer]);
      });
      expect(listLines(note)).toEqual(listLines(`${textByWriter.noor}\n${textByWriter.sam}`));
    }),
  );
});
