import { proposeSheets } from './proposals';

const createItem = (text, fields = {}) => ({
  text,
  left: 40,
  baseline: 60,
  width: 50,
  fontSize: 11,
  ...fields,
});
const createPage = (...items) => ({ width: 595, height: 842, items });
const TITLE = createItem('Trumpet Voluntary', { left: 220, baseline: 50, fontSize: 22 });

describe('a scan is named from its file name', () => {
  test.each([
    ['bb-clarinet-1.pdf', 'Bb Clarinet 1'],
    ['03_MorningMarch_AltoSax2.PDF', 'Alto Sax 2'],
    ['Suite No. 2 in F - Horn in F II (1).pdf', 'Horn in F II'],
    ['Trumpet Voluntary - 2nd Trombone.pdf', '2nd Trombone'],
    ['Untitled score-Viola.pdf', 'Viola'],
    ['march.baritone.tc.pdf', 'Baritone TC'],
    ['Flo\u0308te 1.pdf', 'Flöte 1'],
    ['scan_0042.pdf', 'scan 0042'],
    ['フルート.pdf', 'フルート'],
  ])('%s is %s', (fileName, instrument) => {
    expect(proposeSheets([createPage()], fileName)).toMatchObject([{ kind: 'part', instrument }]);
  });

  test.each(['score.pdf', 'Flute Concerto - Full Score.pdf', 'Marsch_Partitur.pdf'])(
    '%s is the score',
    (fileName) => {
      expect(proposeSheets([createPage()], fileName)).toMatchObject([{ kind: 'score' }]);
    },
  );
});

describe('printed names', () => {
  test('an instrument in the title is not the part name', () => {
    expect(proposeSheets([createPage(TITLE, createItem('Tuba'))], '1.pdf')).toMatchObject([
      { instrument: 'Tuba' },
    ]);
  });

  test('a flat from a music font is joined to its words', () => {
    const page = createPage(
      createItem('B', { width: 7 }),
      createItem('\ue260', { left: 47, width: 4 }),
      createItem('Clarinet 2', { left: 54 }),
    );
    expect(proposeSheets([page], '1.pdf')).toMatchObject([{ instrument: 'B♭ Clarinet 2' }]);
  });

  test('a more specific file name wins', () => {
    expect(proposeSheets([createPage(createItem('Horn'))], 'horn-3.pdf')).toMatchObject([
      { instrument: 'Horn 3' },
    ]);
  });

  test.each([
    [['Flute', 'Oboe', 'Bassoon'], 'score'],
    [['Percussion 1', 'Snare Drum', 'Bass Drum'], 'part'],
  ])('the staff labels %j make a %s', (labels, kind) => {
    const page = createPage(
      ...labels.map((label, index) => createItem(label, { baseline: 120 + index * 50 })),
    );
    expect(proposeSheets([page], '1.pdf')).toMatchObject([{ kind }]);
  });
});

describe('page ranges', () => {
  test('each titled page with a new name starts a part', () => {
    const pages = [
      createPage(TITLE),
      createPage(TITLE, createItem('Flute')),
      createPage(),
      createPage(TITLE, createItem('Tuba')),
    ];
    expect(proposeSheets(pages, 'parts.pdf')).toMatchObject([
      { instrument: 'Flute', firstPage: 2, lastPage: 3 },
      { instrument: 'Tuba', firstPage: 4, lastPage: 4 },
    ]);
  });

  test('a cue at the top of a later page starts no part', () => {
    const pages = [createPage(TITLE, createItem('Flute')), createPage(createItem('Oboe'))];
    expect(proposeSheets(pages, '1.pdf')).toMatchObject([{ instrument: 'Flute', firstPage: 1, lastPage: 2 }]);
  });
});
