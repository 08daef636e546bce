import { staffLineSchema, type PageLayout } from '../schemas/layout';
import type { LineSetting, PageSetting, Part } from '../schemas/records';

export interface LayoutRows {
  pageSettings: PageSetting[];
  lineSettings: LineSetting[];
}

export function getPageSettingId(row: Pick<PageSetting, 'pageIndex'>): string {
  return String(row.pageIndex);
}

export function getLineSettingId(row: Pick<LineSetting, 'pageIndex' | 'lineIndex'>): string {
  return `${row.pageIndex}_${row.lineIndex}`;
}

export function createLayoutRows(
  pages: readonly PageLayout[],
  partId: string,
  layoutVersion: string,
): LayoutRows {
  return {
    pageSettings: pages.map(({ rotation }, pageIndex) => ({ partId, layoutVersion, pageIndex, rotation })),
    lineSettings: pages.flatMap(({ lines }, pageIndex) =>
      lines.map((line, lineIndex) => ({
        ...staffLineSchema.parse(line),
        partId,
        layoutVersion,
        pageIndex,
        lineIndex,
      })),
    ),
  };
}

/** Assembles the rows of the sheet's layout version. Returns null if any of them is missing. */
export function assembleLayout(
  sheet: Pick<Part, 'layoutVersion' | 'pageCount' | 'lineCount'>,
  rows: LayoutRows,
): PageLayout[] | null {
  const pageSettings = rows.pageSettings.filter((row) => row.layoutVersion === sheet.layoutVersion);
  const lineSettings = rows.lineSettings.filter((row) => row.layoutVersion === sheet.layoutVersion);
  if (pageSettings.length !== sheet.pageCount || lineSettings.length !== sheet.lineCount) return null;

  const pages = pageSettings
    .sort((left, right) => left.pageIndex - right.pageIndex)
    .map(({ rotation }): PageLayout => ({ rotation, lines: [] }));
  for (const row of lineSettings.sort((left, right) => left.lineIndex - right.lineIndex)) {
    pages[row.pageIndex]?.lines.push(staffLineSchema.parse(row));
  }
  return pages;
}

/** Returns the layout of a sheet that has none saved: unrotated pages without lines. */
export function createBlankPages(pageCount: number): PageLayout[] {
  return Array.from({ length: pageCount }, () => ({ rotation: 0, lines: [] }));
}
