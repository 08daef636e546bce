// Words of part names in English, Italian, German, French and Spanish: lower case, without diacritics.

function createWordSet(text: string): Set<string> {
  return new Set(text.trim().split(/\s+/));
}

export const INSTRUMENT_WORDS = createWordSet(`
  piccolo flute recorder oboe clarinet bassoon contrabassoon saxophone sax
  horn cornet trumpet flugelhorn flugel trombone euphonium tuba sousaphone mellophone
  timpani percussion drum drumset snare cymbal triangle tambourine tom quad mallet
  glockenspiel bell chime xylophone marimba vibraphone vibe
  violin viola violoncello cello contrabass harp guitar ukulele mandolin banjo
  piano keyboard organ celesta harpsichord synthesizer accordion continuo
  voice vocal choir soprano alto tenor baritone bass
  ottavino flauto flauti oboi clarinetto clarinetti fagotto fagotti controfagotto corno corni
  tromba trombe tromboni violino violini viole violoncelli celli basso bassi contrabbasso contrabasso
  arpa pianoforte cembalo organo
  flote floten klarinette klarinetten fagott kontrafagott saxophon horner tenorhorn trompete trompeten
  posaune posaunen pauke pauken schlagzeug violine violinen bratsche kontrabass harfe gitarre klavier orgel
  hautbois clarinette basson cor trompette timbale violon violoncelle contrebasse harpe guitare
  flauta flautin clarinete fagot saxofon saxo trompa trompeta trombon bombardino percusion violonchelo
  contrabajo guitarra
`);

/** Words that belong to a part name only beside an instrument: keys, registers, clefs and numerals. */
export const QUALIFIER_WORDS = createWordSet(`
  in a b c d e f g ab bb db eb es flat do re mi mib fa sol la si sib
  i ii iii iv v vi first second third fourth primo secondo solo repiano lead
  french english anglais inglese double string contra contralto bari mezzo electric acoustic rhythm
  auxiliary aux crash suspended tubular set kit treble clef tc bc
`);

export const SCORE_WORDS = createWordSet('score conductor partitur partitura conducteur direktion');
export const SCORE_QUALIFIER_WORDS = createWordSet('full condensed study concert transposed orchestral in c');
