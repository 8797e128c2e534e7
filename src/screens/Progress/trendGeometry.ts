export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface TrendGeometry {
  points: { x: number; y: number }[];
  passMarkY: number;
}

const MIN_RANGE_PCT = 20;

/** Positions `scores` in `area`. The vertical range covers the scores and the pass mark. */
export function calculateTrendGeometry(
  scores: number[],
  passMarkPct: number,
  area: PlotArea,
): TrendGeometry {
  const maxPct = Math.max(passMarkPct, ...scores);
  const rangePct = Math.max(MIN_RANGE_PCT, maxPct - Math.min(passMarkPct, ...scores));
  const getY = (pct: number): number =>
    area.top + ((maxPct - pct) / rangePct) * (area.bottom - area.top);
  const getX = (index: number): number =>
    area.left +
    (scores.length === 1 ? 0.5 : index / (scores.length - 1)) * (area.right - area.left);
  return {
    points: scores.map((score, index) => ({ x: getX(index), y: getY(score) })),
    passMarkY: getY(passMarkPct),
  };
}
