// The few strokes that the sample's pictures are made of.
import type { FONTS } from '../../constants/typography';

export type Brush = CanvasRenderingContext2D;
type Paint = string | CanvasGradient;

const FONT: keyof typeof FONTS = 'Inter_700Bold';

export function shape(brush: Brush, paint: Paint, svgPath: string): void {
  brush.fillStyle = paint;
  brush.fill(new Path2D(svgPath));
}

export function polygon(brush: Brush, paint: Paint, ...corners: [x: number, y: number][]): void {
  shape(brush, paint, `M${corners.join(' ')}z`);
}

export function block(
  brush: Brush,
  paint: Paint,
  ...outline: [x: number, y: number, width: number, height: number, radii?: number | number[]]
): void {
  brush.fillStyle = paint;
  brush.beginPath();
  brush.roundRect(...outline);
  brush.fill();
}

export function disc(
  brush: Brush,
  paint: Paint,
  x: number,
  y: number,
  across: number,
  down = across,
): void {
  brush.fillStyle = paint;
  brush.beginPath();
  brush.ellipse(x, y, across, down, 0, 0, 2 * Math.PI);
  brush.fill();
}

export function fade(brush: Brush, top: number, bottom: number, from: string, to: string): Paint {
  const gradient = brush.createLinearGradient(0, top, 0, bottom);
  gradient.addColorStop(0, from);
  gradient.addColorStop(1, to);
  return gradient;
}

/** Centres the text on a point, and squeezes it into `width` if need be. */
export function write(
  brush: Brush,
  text: string,
  paint: Paint,
  at: { x: number; y: number; size: number; width: number },
): void {
  brush.fillStyle = paint;
  brush.font = `${at.size}px ${FONT}, sans-serif`;
  brush.textAlign = 'center';
  brush.textBaseline = 'middle';
  brush.fillText(text, at.x, at.y, at.width);
}
