import type { Size } from './bounds';
import type { Point } from './distance';
import { flatten, worldWidth } from './mercator';

/** A marker, and the room in dp that it takes on the screen around its point. */
export interface Footprint extends Size {
  point: Point;
}

/** The first member is drawn, and stands for the rest. */
type Group<Member> = [Member, ...Member[]];

const AROUND = [-1, 0, 1];

/**
 * Gathers the markers that would overlap at this zoom. A marker joins the earliest drawn one that
 * it touches, so pass the most important first. The work grows in step with the markers.
 */
export function groupOverlapping<Member extends Footprint>(
  markers: readonly Member[],
  zoom: number,
): Group<Member>[] {
  const scale = worldWidth(zoom);
  const cellSize = markers.reduce((size, { width, height }) => Math.max(size, width, height), 1);
  const columns = Math.max(1, Math.floor(scale / cellSize));
  const groups: Group<Member>[] = [];
  const cells = new Map<number, { x: number; y: number; order: number; leader: Member }[]>();
  const cellAt = (column: number, row: number) => row * columns + ((column + columns) % columns);

  for (const marker of markers) {
    const { x, y } = flatten(marker.point);
    const column = Math.floor(x * columns);
    const row = Math.floor((y * scale) / cellSize);

    let order = groups.length;
    for (const across of AROUND) {
      for (const down of AROUND) {
        for (const drawn of cells.get(cellAt(column + across, row + down)) ?? []) {
          const apartX = Math.abs(x - drawn.x);
          const touches =
            Math.min(apartX, 1 - apartX) * scale < (marker.width + drawn.leader.width) / 2 &&
            Math.abs(y - drawn.y) * scale < (marker.height + drawn.leader.height) / 2;
          if (touches) order = Math.min(order, drawn.order);
        }
      }
    }

    const group = groups[order];
    if (group) {
      group.push(marker);
    } else {
      const cell = cellAt(column, row);
      cells.set(cell, [...(cells.get(cell) ?? []), { x, y, order, leader: marker }]);
      groups.push([marker]);
    }
  }
  return groups;
}
