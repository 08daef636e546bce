import type { Bitmap, Box } from './bitmap';

/** Returns the bounds of each area of at least `minInk` whose pixels are at most `radius` apart (1 is 8-connectivity). */
export function findComponents({ width, height, data }: Bitmap, minInk: number, radius: number): Box[] {
  const unvisited = data.slice();
  const components: Box[] = [];
  for (let seed = 0; seed < unvisited.length; seed++) {
    if ((unvisited[seed] ?? 0) < minInk) continue;
    const component = { left: width, top: height, right: 0, bottom: 0 };
    const pixels = [seed];
    unvisited[seed] = 0;
    // The loop also visits the pixels that it appends.
    for (const pixel of pixels) {
      const column = pixel % width;
      const row = (pixel - column) / width;
      component.left = Math.min(component.left, column);
      component.right = Math.max(component.right, column + 1);
      component.top = Math.min(component.top, row);
      component.bottom = Math.max(component.bottom, row + 1);
      for (let y = Math.max(0, row - radius); y <= Math.min(height - 1, row + radius); y++) {
        for (let x = Math.max(0, column - radius); x <= Math.min(width - 1, column + radius); x++) {
          if ((unvisited[y * width + x] ?? 0) < minInk) continue;
          unvisited[y * width + x] = 0;
          pixels.push(y * width + x);
        }
      }
    }
    components.push(component);
  }
  return components;
}

export function mergeBoxes(boxes: Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}
