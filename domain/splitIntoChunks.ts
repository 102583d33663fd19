export function splitIntoChunks<TItem>(items: readonly TItem[], chunkSize: number): TItem[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
