export interface ListHeading {
  id: string;
  heading: string;
}

export function isHeading(row: object): row is ListHeading {
  return 'heading' in row;
}

/** Inserts a heading before each run of `items` that share a heading text. */
export function insertHeadings<Item extends { id: string }>(
  items: Item[],
  getHeading: (item: Item) => string,
): (Item | ListHeading)[] {
  const rows: (Item | ListHeading)[] = [];
  let previousHeading: string | undefined;
  for (const item of items) {
    const heading = getHeading(item);
    if (heading !== previousHeading) {
      rows.push({ id: `heading:${item.id}`, heading });
      previousHeading = heading;
    }
    rows.push(item);
  }
  return rows;
}
