import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { PERSONALITY_FOREGROUND } from './personality-themes';
import type { StitchGrid } from './stitch-motifs';

interface CrossStitchProps {
  readonly grid: StitchGrid;
  readonly highlightColor: string;
  /** The height follows from the grid's proportions. */
  readonly width: number;
}

export function CrossStitch({ grid, highlightColor, width }: CrossStitchProps): ReactNode {
  const columnCount = Math.max(...grid.map((row) => row.length));
  return (
    <Svg width={width} height={(width * grid.length) / columnCount} viewBox={`0 0 ${columnCount} ${grid.length}`}>
      <G fill="none" strokeWidth={0.4} strokeLinecap="round">
        <Path d={buildThreadPath(grid, 'x')} stroke={PERSONALITY_FOREGROUND} />
        <Path d={buildThreadPath(grid, 'o')} stroke={highlightColor} />
      </G>
    </Svg>
  );
}

/** Draws a cross in each 1 × 1 cell that holds `thread`. */
function buildThreadPath(grid: StitchGrid, thread: 'x' | 'o'): string {
  return grid
    .flatMap((row, y) =>
      row.split('').map((cell, x) => (cell === thread ? `M${x}.2 ${y}.2l0.6 0.6m0 -0.6l-0.6 0.6` : '')),
    )
    .join('');
}
