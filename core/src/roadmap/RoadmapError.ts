import { UserFacingError } from '../errors';
import type { Roadmap } from '../schemas/roadmap';
import { getPrintedNumber } from './numbering';

/** A roadmap that cannot be played. The message names the printed measure number and the reason. */
export class RoadmapError extends UserFacingError {
  readonly measure: number;

  constructor(roadmap: Roadmap, measure: number, reason: string) {
    super(`Measure ${getPrintedNumber(roadmap, measure)}: ${reason}.`);
    this.measure = measure;
  }
}
