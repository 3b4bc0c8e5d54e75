/** Counts code points, as PostgreSQL does, so that an emoji is not two. */
export const characterCount = (text: string): number => [...text].length;

/** "1 match", "3 matches". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;
