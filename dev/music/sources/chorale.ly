\version "2.24.0"
#(set-global-staff-size 22)
\include "common.ily"
\header { title = "Chorale" }

form = {
  \key f \major
  \tempo "Calmly"
  \partial 4 s4\mp s1*4 \break s1*3 s2. \bar "|."
}

flute = << \form \transpose c c' {
  f'4 | a' g' a' bes' | c''2 bes'4 a' | g' a' bes' a' | g' g' g'\fermata c'' |
  d''4 c'' bes' a' | bes' a' g'2 | c''4 bes' a' g' | f'2.
} >>
clarinet = \inBFlat << \form {
  a4 | c' c' c' d' | c'2 c'4 c' | c' c' d' d' | c' b c'\fermata c' |
  bes4 c' c' c' | d' c' c'2 | c'4 d' c' bes | a2.
} >>
trumpet = \inBFlat << \form {
  c'4 | f' e' f' f' | f'2 e'4 f' | e' f' g' f' | e' d' e'\fermata f' |
  f'4 f' e' f' | g' f' e'2 | f'4 g' f' e' | c'2.
} >>
tuba = << \form \transpose c c, {
  \clef bass
  f4 | f c f bes, | a,2 g,4 f, | c f bes, d | c g, c\fermata a, |
  bes,4 a, g, f, | g, a, c2 | a,4 bes, c c | f,2.
} >>

\book { \bookOutputName "chorale-flute" \header { instrument = "Flute" } \new Staff \flute }
\book { \bookOutputName "chorale-clarinet-1" \header { instrument = "Clarinet 1" } \new Staff \clarinet }
\book { \bookOutputName "chorale-trumpet-1" \header { instrument = "Trumpet 1" } \new Staff \trumpet }
\book { \bookOutputName "chorale-tuba" \header { instrument = "Tuba" } \new Staff \tuba }

\book {
  \bookOutputName "chorale-score"
  \header { instrument = "Full score" }
  \paper { indent = 20 short-indent = 8 system-system-spacing.padding = 10 }
  \quartet \flute \clarinet \trumpet \tuba
}
