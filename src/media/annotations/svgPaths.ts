import type { Point, Rectangle } from '../../types/geometry';

/** In canvas units. */
const ARROWHEAD_LENGTH = 22;
const ARROWHEAD_ANGLE = Math.PI / 5.5;

export function buildArrowPath(tail: Point, tip: Point): string {
  const angle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const shaftLength = Math.hypot(tail.x - tip.x, tail.y - tip.y);
  const length = Math.min(ARROWHEAD_LENGTH, shaftLength / 2);
  const [firstBarb, secondBarb] = [-ARROWHEAD_ANGLE, ARROWHEAD_ANGLE].map(
    (offset) =>
      `${tip.x + length * Math.cos(angle + offset)} ${tip.y + length * Math.sin(angle + offset)}`,
  );
  return `M${tail.x} ${tail.y}L${tip.x} ${tip.y}M${firstBarb}L${tip.x} ${tip.y}L${secondBarb}`;
}

export function buildEllipsePath({ x, y, width, height }: Rectangle): string {
  const arc = `a${width / 2} ${height / 2} 0 0 0`;
  return `M${x} ${y + height / 2}${arc} ${width} 0${arc} ${-width} 0Z`;
}

export function buildRectanglePath(
  { x, y, width, height }: Rectangle,
  radius = 0,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const horizontal = width - 2 * radius;
  const vertical = height - 2 * radius;
  return [
    `M${x + radius} ${y}`,
    `h${horizontal}${arc} ${radius} ${radius}`,
    `v${vertical}${arc} ${-radius} ${radius}`,
    `h${-horizontal}${arc} ${-radius} ${-radius}`,
    `v${-vertical}${arc} ${radius} ${-radius}Z`,
  ].join('');
}
