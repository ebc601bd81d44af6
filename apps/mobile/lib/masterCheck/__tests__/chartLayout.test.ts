import { layOutChart } from "../chartLayout";

test.each([
  [[-14], 3],
  [[-70, -70], 3.1],
  [[-70, -8, -3.2, -70], 200],
  [[-45, -44], 900],
  [[12, 14], 30],
])(
  "the curve %j and the −14 line lie within the chart",
  (lufs, measuredSec) => {
    const shortTerm = { stepSec: (measuredSec - 3) / lufs.length, lufs };
    const { line, targetY, levelTicks, timeTicks } = layOutChart(
      { shortTerm, measuredSec },
      300,
      168,
    );
    const points = [...line.matchAll(/[ML](\S+) ([^LH]+)/g)];
    expect(points).toHaveLength(lufs.length);
    for (const [, x, y] of points) {
      expect(Math.abs(Number(x) - 150)).toBeLessThanOrEqual(150);
      expect(Math.abs(Number(y) - 84)).toBeLessThanOrEqual(84);
    }
    expect(Math.abs(targetY - 84)).toBeLessThan(84);
    for (const { length } of [levelTicks, timeTicks]) {
      expect(length).toBeGreaterThanOrEqual(3);
      expect(length).toBeLessThanOrEqual(8);
    }
  },
);
