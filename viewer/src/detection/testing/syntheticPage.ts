import type { Rotation } from '@tactus/core';

import { createBitmap, MAX_INK, sampleInk, type Bitmap } from '../image/bitmap';
import type { RgbaImage } from '../image/ink';
import { deskewBitmap, rotateBitmap } from '../image/transforms';
import { FIVE_LINE_OFFSETS } from '../staves/staff';

export const SPACE_PX = 12;

// Every coordinate in this module is in staff spaces.
export const PAGE_WIDTH = 80;
export const PAGE_HEIGHT = 60;
export const STAFF_LEFT = 8;
export const STAFF_RIGHT = 72;

type Coordinates = [x: number, y: number];

/** Pen strokes in a box 1.2 wide and 2 tall. */
// prettier-ignore
const DIGIT_PATHS: Record<string, Coordinates[]> = {
  2: [[0.05, 0.5], [0.25, 0.1], [0.6, 0], [1, 0.15], [1.1, 0.6], [0.85, 1.1], [0, 2], [1.2, 2]],
  4: [[0.9, 2], [0.9, 0], [0, 1.4], [1.25, 1.4]],
  7: [[0, 0], [1.2, 0], [0.4, 2]],
};

/** Draws simplified notation for tests. A `y` is the middle line of a staff. */
export class SyntheticPage {
  readonly bitmap = createBitmap(PAGE_WIDTH * SPACE_PX, PAGE_HEIGHT * SPACE_PX);

  fillRectangle(centreX: number, centreY: number, width: number, height: number): this {
    const [left, right] = [centreX - width / 2, centreX + width / 2];
    for (
      let row = Math.round((centreY - height / 2) * SPACE_PX);
      row < Math.round((centreY + height / 2) * SPACE_PX);
      row++
    ) {
      const offset = row * this.bitmap.width;
      this.bitmap.data.fill(
        MAX_INK,
        offset + Math.round(left * SPACE_PX),
        offset + Math.round(right * SPACE_PX),
      );
    }
    return this;
  }

  fillEllipse(centreX: number, centreY: number, width: number, height: number): this {
    for (let offset = -height / 2; offset < height / 2; offset += 0.5 / SPACE_PX) {
      this.fillRectangle(
        centreX,
        centreY + offset,
        width * Math.sqrt(1 - ((2 * offset) / height) ** 2),
        1 / SPACE_PX,
      );
    }
    return this;
  }

  /** Draws a staff with a C clef, a barline at each of `barlineXs` and one at its end. */
  drawStaff(y: number, barlineXs: number[], lineOffsets = FIVE_LINE_OFFSETS): this {
    for (const offset of lineOffsets)
      this.fillRectangle(PAGE_WIDTH / 2, y + offset, STAFF_RIGHT - STAFF_LEFT, 0.12);
    for (const x of [...barlineXs, STAFF_RIGHT]) this.fillRectangle(x, y, 0.16, 4.1);
    return this.drawClef(y);
  }

  drawClef(y: number): this {
    this.fillRectangle(STAFF_LEFT + 1, y, 0.5, 4).fillRectangle(STAFF_LEFT + 1.6, y, 0.16, 4);
    return this.fillEllipse(STAFF_LEFT + 2.5, y - 1, 1.6, 1.8).fillEllipse(STAFF_LEFT + 2.5, y + 1, 1.6, 1.8);
  }

  /** Continues the staff's lines beyond its last barline. */
  extendStaff(y: number, length: number): this {
    for (const offset of FIVE_LINE_OFFSETS)
      this.fillRectangle(STAFF_RIGHT + length / 2, y + offset, length, 0.12);
    return this;
  }

  /** Draws a C whose back, at `x`, is as solid as a longa. */
  drawCommonTime(x: number, y: number): this {
    for (const side of [-1, 1]) {
      this.fillRectangle(x + 0.6, y + 0.55 * side, 1.2, 0.2).fillRectangle(
        x + 1.2,
        y + 0.45 * side,
        0.16,
        0.4,
      );
    }
    return this.fillRectangle(x, y, 0.5, 2);
  }

  /** Draws a note on the bottom line whose stem spans the staff exactly, as a barline does. */
  drawNote(x: number, y: number): this {
    return this.fillEllipse(x - 0.55, y + 2, 1.25, 1).fillRectangle(x, y, 0.12, 4);
  }

  drawMultiBarRest(x: number, y: number): this {
    return this.fillRectangle(x, y, 8, 0.8)
      .fillRectangle(x - 4, y, 0.16, 2)
      .fillRectangle(x + 4, y, 0.16, 2);
  }

  /** Draws a repeat sign whose dots lie to the right for a `direction` of 1. */
  drawRepeatSign(x: number, y: number, direction: number): this {
    this.fillRectangle(x, y, 0.5, 4.1).fillRectangle(x + 0.75 * direction, y, 0.16, 4.1);
    for (const offset of [-0.5, 0.5]) this.fillEllipse(x + 1.35 * direction, y + offset, 0.45, 0.45);
    return this;
  }

  /** Draws a number made of the digits 2, 4 and 7. */
  drawNumber(value: number, centreX: number, centreY: number): this {
    const digits = [...String(value)];
    digits.forEach((digit, index) => {
      const left = centreX + 1.6 * (index - digits.length / 2);
      this.drawPath((DIGIT_PATHS[digit] ?? []).map(([x, y]) => [left + x, centreY - 1 + y]));
    });
    return this;
  }

  private drawPath(points: Coordinates[]): void {
    points.forEach(([endX, endY], index) => {
      const [startX, startY] = points[index - 1] ?? [endX, endY];
      for (let progress = 0; progress <= 1; progress += 0.02) {
        this.fillEllipse(startX + (endX - startX) * progress, startY + (endY - startY) * progress, 0.3, 0.3);
      }
    });
  }
}

/** Distorts `bitmap`. `getSource` maps a point of the result to the original. */
export function warpBitmap(bitmap: Bitmap, getSource: (x: number, y: number) => Coordinates): Bitmap {
  const data = bitmap.data.map((_, index) => {
    const [x, y] = getSource((index % bitmap.width) / SPACE_PX, Math.floor(index / bitmap.width) / SPACE_PX);
    return sampleInk(bitmap, x * SPACE_PX, y * SPACE_PX);
  });
  return { ...bitmap, data };
}

interface ScanOptions {
  /** The clockwise rotation of the paper on the scanner. */
  rotation?: Rotation;
  skewAngle?: number;
  /** Returns the paper's brightness at a fraction of the page's width. */
  getPaperBrightness?: (fraction: number) => number;
}

export function scanBitmap(bitmap: Bitmap, options: ScanOptions = {}): RgbaImage {
  const { rotation = 0, skewAngle = 0, getPaperBrightness = () => 255 } = options;
  const { width, height, data } = rotateBitmap(deskewBitmap(bitmap, -skewAngle), rotation);
  const pixels = new Uint32Array(data).map(
    (ink, index) =>
      0x01010101 * Math.round(getPaperBrightness((index % width) / width) * (1 - ink / MAX_INK)),
  );
  return { width, height, data: new Uint8ClampedArray(pixels.buffer) };
}
