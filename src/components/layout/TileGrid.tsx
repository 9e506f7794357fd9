import { Children, useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_COLUMN_COUNT = 3;
const MIN_TILE_WIDTH = 120;

export const TILE_GAP = 8;

/** Also used by virtualized grids, so that all tiles have one size. */
export function getColumnCount(gridWidth: number): number {
  return Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / MIN_TILE_WIDTH));
}

/** Lays out one child per cell, in as many columns as its width allows. */
export function TileGrid({ children }: { children: ReactNode }): JSX.Element {
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);
  // Rounding down keeps a row from wrapping on a rounding error.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setColumnCount(getColumnCount(nativeEvent.layout.width))
      }
      style={styles.grid}
    >
      {Children.map(Children.toArray(children), (tile) => (
        <View style={[styles.cell, { width }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
});
