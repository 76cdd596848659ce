import { MIN_LEGEND_HEIGHT } from '../../../ui/chart/useLegendLayout';

const MIN_PLOT_HEIGHT = 44;
const MIN_COLUMN_WIDTH = 220;
/** The card's padding, its header and the time axis. */
const SURROUNDING_HEIGHT = 102;

export interface Size {
  width: number;
  height: number;
}

/** Returns the fewest columns with which `subplotCount` subplots fit a card of `size`. */
export function getTrendLayout(
  { width, height }: Size,
  subplotCount: number,
): { columnCount: number; plotHeight: number } {
  const totalHeight = height - SURROUNDING_HEIGHT;
  const maxRowCount = Math.max(1, Math.floor(totalHeight / (MIN_PLOT_HEIGHT + MIN_LEGEND_HEIGHT)));
  const maxColumnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));
  const rowCount = Math.ceil(
    subplotCount / Math.min(maxColumnCount, Math.ceil(subplotCount / maxRowCount)),
  );
  return {
    columnCount: Math.ceil(subplotCount / rowCount),
    plotHeight: Math.max(MIN_PLOT_HEIGHT, Math.floor(totalHeight / rowCount) - MIN_LEGEND_HEIGHT),
  };
}
