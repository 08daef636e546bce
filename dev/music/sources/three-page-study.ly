\version "2.24.0"
#(set-global-staff-size 26)
\include "common.ily"
\header { title = "Three-Page Study" instrument = "Flute" }

%% Each page has two lines of four measures, placed where evenly spread lines fall.
upperLine = \once \override Score.NonMusicalPaperColumn.line-break-system-details = #'((Y-offset . 25.6))
lowerLine = \once \override Score.NonMusicalPaperColumn.line-break-system-details = #'((Y-offset . 76.4))

\book {
  \bookOutputName "three-page-study"
  \new Staff {
    \key g \major
    \upperLine g'4\mf a' b' c'' | d''2 b' | c''4 b' a' g' | a'1 | \break
    \lowerLine b'4 c'' d'' e'' | d''2 g'' | e''4 c'' a' fis' | g'1 | \pageBreak
    \upperLine e''4\p d'' c'' b' | c''8 d'' e'' c'' a'2 | d''4 c'' b' a' | b'8 c'' d'' b' g'2 | \break
    \lowerLine a'4 b' cis'' d'' | e''2 g'' | fis''4 d'' e'' cis'' | d''1 | \pageBreak
    \upperLine g''4\f fis'' e'' d'' | e''2 c'' | d''8 e'' d'' c'' b'4 g' | a'1 | \break
    \lowerLine g'8 a' b' c'' d''4 g'' | e''2 c'' | b'4 d'' a' fis' | g'1 \bar "|."
  }
}
