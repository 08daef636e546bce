import type { Point } from '../reader/scene/geometry';
import type { ColorName, Palette } from '../theme';

/** Widths are fractions of the page width, so a marking scales with its notes. */
export const STROKE_STYLES = {
  pen: { color: 'link', widthFraction: 0.003 },
  highlighter: { color: 'highlighter', widthFraction: 0.026 },
  eraser: { color: 'lineTint', widthFraction: 0.04 },
} satisfies Record<string, { color: ColorName; widthFraction: number }>;

export const TEXT_SIZE_FRACTION = 0.028;

export type StrokeTool = keyof typeof STROKE_STYLES;
export type PencilTool = StrokeTool | 'text';

export function getStrokeProps(palette: Palette, tool: StrokeTool, pageWidth: number) {
  const { color, widthFraction } = STROKE_STYLES[tool];
  return {
    fill: 'none',
    stroke: palette[color],
    strokeWidth: widthFraction * pageWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
}

/** Formats SVG path data. The first point is also drawn to, so that a single point shows as a dot. */
export function formatPath(points: Point[]): string {
  'worklet';
  const pairs = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return pairs.length === 0 ? 'M0 0' : `M${pairs[0]}L${pairs.join('L')}`;
}
