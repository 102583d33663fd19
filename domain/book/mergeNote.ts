function splitLines(text: string): string[] {
  return text === "" ? [] : text.split("\n");
}

function countCommonPrefix(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex((line, index) => line !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/** The one block of lines in which `after` differs from `before`, and the line above that block. */
function diffLines(before: string[], after: string[]) {
  const prefixLength = countCommonPrefix(before, after);
  const suffixLength = countCommonPrefix(
    before.slice(prefixLength).reverse(),
    after.slice(prefixLength).reverse(),
  );
  return {
    precedingLine: before[prefixLength - 1],
    removedLines: before.slice(prefixLength, before.length - suffixLength),
    addedLines: after.slice(prefixLength, after.length - suffixLength),
  };
}

/**
 * Applies the edit from `before` to `after` onto `current`, which a colleague may have changed meanwhile. It works
 * on whole lines, so two people's sentences never interleave, and a line that both changed is kept in both versions.
 */
export function mergeNote(current: string, before: string, after: string): string {
  if (current === before || current === after) return after;
  const { precedingLine, removedLines, addedLines } = diffLines(splitLines(before), splitLines(after));
  const lines = splitLines(current);
  const blockIndex = precedingLine === undefined ? 0 : lines.indexOf(precedingLine) + 1;

  let insertIndex = removedLines.length === 0 && blockIndex > 0 ? blockIndex : lines.length;
  for (const removedLine of removedLines) {
    const index = lines.indexOf(removedLine, blockIndex);
    if (index === -1) continue;
    lines.splice(index, 1);
    insertIndex = Math.min(insertIndex, index);
  }
  lines.splice(insertIndex, 0, ...addedLines);
  return lines.join("\n");
}
