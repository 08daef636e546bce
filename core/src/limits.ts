export const MINUTE_MS = 60_000;

export const LIMITS = {
  pdfBytes: 50 * 1024 * 1024,
  pdfPages: 300,
  membersPerClass: 300,
  piecesPerClass: 100,
  partsPerPiece: 60,
  classesPerOwner: 50,
  measuresPerPiece: 5000,
  playedMeasuresPerPiece: 20_000,
  signsPerKind: 500,
  nameLength: 60,
  linesPerPage: 20,
  /** The lines that a layout holds for one PDF page, which can show both pages of an open book. */
  linesPerPdfPage: 40,
  barsPerLine: 64,
  beatsPerMeasure: 24,
  minTempoBpm: 30,
  maxTempoBpm: 240,
  tempoStepsPerCue: 250,
  markingCoordinates: 2000,
  markingTextLength: 40,
  emailCodeDigits: 6,
  emailCodeLifetimeMs: 10 * MINUTE_MS,
  emailCodeAttempts: 5,
  emailCodeIntervalMs: MINUTE_MS,
  emailCodesPerDay: 10,
  wrongJoinCodes: 10,
  wrongJoinCodeWindowMs: 10 * MINUTE_MS,
  sessionIdleMs: 6 * 60 * MINUTE_MS,
} as const;

export const DEFAULT_TEMPO_BPM = 100;
export const DEFAULT_BEATS_PER_MEASURE = 4;

/** Delay between a live cue and its start, in which every device receives it. */
export const CUE_LEAD_MS = 1500;
