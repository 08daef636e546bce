\version "2.24.0"
#(set-global-staff-size 22)
\include "common.ily"
\header { title = "Morning March" }

form = {
  \key f \major
  \tempo "Brightly" 4 = 100
  s1*8 \bar "||"
  \mark \default s1*16
  \mark \default
  \repeat volta 2 { s1*6 \alternative { \volta 1 { s1*2 } \volta 2 { s1*2 } } }
  s1*6 \bar "|."
}

fluteTheme = {
  f''4\f c''8 c'' f''4 a'' | g''8 f'' e'' f'' g''4 c'' | a''4 g''8 a'' bes''4 d''' | c'''2 r |
  d'''4(\p c''') bes''( a'') | g''8 a'' bes'' g'' a''4 f'' |
}
fluteCadence = { d''8 e'' f'' g'' a''4 g'' | f''2 r | }
flute = << \form {
  \fluteTheme \fluteCadence
  R1*8 |
  a''2.\mf g''4 | f''4. e''8 d''4 f'' | e''8 f'' g'' e'' c''4 e'' | g''1 |
  d'''4(\p c''') bes''( a'') | g''8 a'' bes'' g'' a''4 f'' | d''8\< e'' f'' g'' a''4 b'' | c'''2\! r |
  \fluteTheme
  g''4\< a''8 b'' d'''4 b'' | c'''4 bes'' a'' g''\! |
  \fluteCadence
  bes''4.\mf c'''8 d'''4 bes'' | a''4. bes''8 c'''4 a'' | g''8\< a'' bes'' c''' d'''4 d''' | c'''2 e''' |
  f'''4->\ff r e'''-> r | f'''4-> f''8 f'' f''4-> r |
} >>

clarinetTheme = {
  a'4\f a'8 a' a'4 c'' | bes'8 a' g' a' bes'4 g' | c''4 c''8 c'' d''4 f'' | e''4 c''8 d'' e''4 c'' |
  f''2(\p d''4 c'') | bes'8 c'' d'' bes' c''4 a' |
}
clarinetCadence = { bes'4 d'' c'' bes' | a'2 r | }
clarinet = \inBFlat << \form {
  \clarinetTheme \clarinetCadence
  r4 c'\p r c' | r4 c'8 c' c'4 a | r4 d' r f' | r4 c'8 c' f'4 c' |
  r4 d' r d' | r4 c'8 c' c'4 e' | f'4 c' bes2 | a4 c' d' e' |
  f'2.\mf e'4 | d'4. c'8 bes4 d' | c'8 d' e' c' g4 c' | e'8( f' g' a' bes'4 c'') |
  bes'4(\p a') g'( f') | e'8 f' g' e' f'4 a' | b'4 g' f' d' | e'2 r |
  \clarinetTheme
  b'4\< c''8 d'' f''4 d'' | e''4 d'' c'' bes'\! |
  \clarinetCadence
  d''4.\mf e''8 f''4 d'' | c''4. g'8 a'4 c'' | bes'8\< c'' d'' c'' bes'4 bes' | bes'2 c'' |
  c''4->\ff r bes'-> r | a'4-> a'8 a' a'4-> r |
} >>

trumpetTheme = {
  c'4\f f'8 f' f'4 f' | e'4 c'8 c' e'4 e' | f'4 e'8 f' f'4 bes' | g'4 g'8 g' g'4 r | R1*2 |
}
trumpetCadence = { f'2\mp f'4 e' | f'2 r | }
trumpet = \inBFlat << \form {
  \trumpetTheme \trumpetCadence
  f'4.\mf^"Solo" g'8 a'4 f' | c''2 a'4 f' | bes'4. c''8 d''4 bes' | a'2. r4 |
  g'4. a'8 bes'4 g' | e'8 f' g' a' bes'4 c'' | a'4 f' g'4. e'8 | f'2 r |
  R1*8 |
  \trumpetTheme
  d'4\mp\< g'8 g' g'4 g' | g'4 f' f' e'\! |
  \trumpetCadence
  f'4\mf f'8 f' bes'4 f' | f'4 f'8 f' f'4 f' | d'4\< g'8 g' g'4 f' | e'4 g'8 g' g'4 bes' |
  a'4->\ff r g'-> r | f'4-> c''8 c'' c''4-> r |
} >>

tubaTheme = {
  f,4\f r c, r | g,4 r c, r | f,4 r bes,, r | c,4 c g, c, | bes,,2\p d,4 f, | g,4 c, f, r |
}
tubaCadence = { bes,,2 c,4 c, | f,4 c, f,, r | }
tuba = << \form {
  \clef bass
  \tubaTheme \tubaCadence
  f,4\p r c, r | f,4 r a,, r | bes,,4 r d, r | f,4 r c, r |
  g,4 r bes,, r | c,4 r g, r | c,4 r c, r | f,4 a, g, e, |
  d,2\mp a,, | bes,,2 g,, | c,2 e, | c,2 r | R1*4 |
  \tubaTheme
  g,4\< r g,, r | c,4 c, c, c,\! |
  \tubaCadence
  bes,,4\mf r d, r | f,4 r a, r | g,4\< r bes,, r | c,4 d, e, c, |
  f,4->\ff r c,-> r | f,4-> f,8 f, f,,4-> r |
} >>

flutePart = \new Staff << \flute {
  s1*4 \break s1*4 \break s1*12 \break s1*4 \break s1*4 \break s1*4 \break s1*4 \break
} >>
clarinetPart = \new Staff << \clarinet {
  \repeat unfold 6 { s1*4 \break } \pageBreak \repeat unfold 3 { s1*4 \break }
} >>
trumpetPart = \new Staff << \trumpet {
  s1*3 \break s1*5 \break s1*4 \break s1*12 \break s1*4 \break s1*4 \break s1*4 \break
} >>
tubaPart = \new Staff << \tuba {
  s1*4 \break s1*4 \break s1*6 \break s1*10 \break s1*6 \break s1*5 \break
} >>

\book { \bookOutputName "morning-march-flute" \header { instrument = "Flute" } \flutePart }
\book { \bookOutputName "morning-march-clarinet-1" \header { instrument = "Clarinet 1" } \clarinetPart }
\book { \bookOutputName "morning-march-trumpet-1" \header { instrument = "Trumpet 1" } \trumpetPart }
\book { \bookOutputName "morning-march-tuba" \header { instrument = "Tuba" } \tubaPart }

\book {
  \bookOutputName "morning-march-score"
  \header { instrument = "Full score" }
  \paper { indent = 20 short-indent = 8 systems-per-page = 2 system-system-spacing.padding = 10 }
  \quartet << \flute \repeat unfold 10 { s1*4 \break } >> \clarinet \trumpet \tuba
}

\book {
  \bookOutputName "morning-march-all-parts"
  \paper { page-post-process = ##f }
  \bookpart { \header { instrument = "Flute" } \flutePart }
  \bookpart { \header { instrument = "Clarinet 1" } \clarinetPart }
  \bookpart { \header { instrument = "Trumpet 1" } \trumpetPart }
  \bookpart { \header { instrument = "Tuba" } \tubaPart }
}
