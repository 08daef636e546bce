import { getItem, getMedian, sum } from '../numbers';
import type { DetectedPage } from './detectedPage';

/** A running header is smaller, in staff spaces. */
const MIN_TITLE_HEIGHT = 2;

// The least ratio of the smaller value to the larger.
const MIN_TITLE_SIZE_RATIO = 0.87;
const MIN_FIRST_LINE_TOP_RATIO = 2 / 3;
const MIN_TOTAL_RATIO = 0.95;

/** Two movements can have the same length by chance. */
const MIN_EQUAL_TOTAL_COUNT = 3;

function isSimilar(first: number, second: number, minRatio: number): boolean {
  return Math.min(first, second) >= minRatio * Math.max(first, second);
}

/** Tells whether a movement or a part starts at the top of `page`. */
function startsSection({ lines }: DetectedPage, previousPage: DetectedPage): boolean {
  const { printedNumber, measures } = getItem(lines, 0);
  if (lines[1]?.printedNumber === measures + 1) return true;
  return (printedNumber ?? 1) === 1 && previousPage.lines.at(-1)?.endsSection === true;
}

/** Every part repeats the piece's title, whereas each movement has its own. */
function hasSameTitle(page: DetectedPage, firstPage: DetectedPage): boolean {
  if (!page.title || !firstPage.title || firstPage.title.height < MIN_TITLE_HEIGHT) return false;
  return (
    isSimilar(page.title.width, firstPage.title.width, MIN_TITLE_SIZE_RATIO) &&
    isSimilar(page.title.height, firstPage.title.height, MIN_TITLE_SIZE_RATIO) &&
    isSimilar(
      getItem(page.lines, 0).topFraction,
      getItem(firstPage.lines, 0).topFraction,
      MIN_FIRST_LINE_TOP_RATIO,
    )
  );
}

/** Tells whether most sections have about the same number of measures, as the parts of one movement do. */
function haveEqualTotals(sections: readonly DetectedPage[][]): boolean {
  if (sections.length < MIN_EQUAL_TOTAL_COUNT) return false;
  const totals = sections.map((pages) =>
    sum(pages.flatMap(({ lines }) => lines.map(({ measures }) => measures))),
  );
  const equalCount = totals.filter((total) => isSimilar(total, getMedian(totals), MIN_TOTAL_RATIO)).length;
  return equalCount >= MIN_EQUAL_TOTAL_COUNT && equalCount > sections.length / 2;
}

/** Returns the index of each page on which a part's music starts, in a PDF that can hold several parts. */
export function findPartStarts(pages: readonly DetectedPage[]): number[] {
  const sections: DetectedPage[][] = [];
  for (const page of pages.filter(({ lines }) => lines.length > 0)) {
    const section = sections.at(-1);
    if (section && !startsSection(page, getItem(section, section.length - 1))) section.push(page);
    else sections.push([page]);
  }
  const firstPages = sections.map((section) => getItem(section, 0));
  const isEverySectionPart = haveEqualTotals(sections);
  return firstPages
    .filter((page, index) => index === 0 || isEverySectionPart || hasSameTitle(page, getItem(firstPages, 0)))
    .map((page) => pages.indexOf(page));
}
