\version "2.24.0"
\pointAndClickOff
#(set-default-paper-size "letter")

%% Beside each PDF, writes NAME.jsonl with one line per system: its page and the extents of the objects
%% from which engrave.ts derives the layout. Coordinates are fractions of the page.

#(define measured-grob-names '(StaffSymbol BarLine MultiMeasureRest Clef KeySignature TimeSignature))

#(define (measured-grob? grob)
   (and (memq (grob::name grob) measured-grob-names)
        (< 0 (interval-length (ly:grob-extent grob grob X)))))

#(define (grob->json grob line paper)
   (let* ((system (ly:prob-property line 'system-grob))
          (lookup (lambda (name) (ly:output-def-lookup paper name)))
          (x-fraction (lambda (x) (/ (+ (lookup 'left-margin) x) (lookup 'paper-width))))
          (y-fraction (lambda (y) (/ (- (+ (lookup 'top-margin) (ly:prob-property line 'Y-offset)) y)
                                     (lookup 'paper-height))))
          (x-extent (ly:grob-extent grob system X))
          (y-extent (ly:grob-extent grob system Y)))
     (format #f "{\"name\":\"~a\",\"left\":~a,\"right\":~a,\"top\":~a,\"bottom\":~a,\"glyph\":~s,\"measures\":~a}"
             (grob::name grob)
             (x-fraction (car x-extent)) (x-fraction (cdr x-extent))
             (y-fraction (cdr y-extent)) (y-fraction (car y-extent))
             (ly:grob-property grob 'glyph-name "")
             (ly:grob-property grob 'measure-count 1))))

#(define (write-system port page-index line paper)
   (let* ((elements (ly:grob-object (ly:prob-property line 'system-grob) 'all-elements))
          (grobs (filter measured-grob? (filter grob::is-live? (ly:grob-array->list elements)))))
     (format port "{\"pageIndex\":~a,\"grobs\":[~a]}\n"
             page-index
             (string-join (map (lambda (grob) (grob->json grob line paper)) grobs) ","))))

#(define (write-geometry paper pages)
   (call-with-output-file (string-append (ly:output-def-lookup paper 'output-filename) ".jsonl")
     (lambda (port)
       (for-each
        (lambda (page page-index)
          (for-each (lambda (line) (write-system port page-index line paper))
                    (filter (lambda (line) (ly:grob? (ly:prob-property line 'system-grob)))
                            (ly:prob-property page 'lines))))
        pages (iota (length pages))))))

\paper {
  indent = 0
  top-margin = 14
  bottom-margin = 16
  left-margin = 16
  right-margin = 14
  ragged-right = ##f
  ragged-bottom = ##t
  markup-system-spacing.padding = 3
  top-system-spacing.basic-distance = 12
  system-system-spacing.basic-distance = 14
  system-system-spacing.padding = 3
  tagline = ##f
  page-post-process = #write-geometry
}

\layout {
  \context {
    \Score
    skipBars = ##t
    rehearsalMarkFormatter = #format-mark-box-alphabet
    \override MultiMeasureRest.expand-limit = 1
  }
}

%% Writes concert pitches for an instrument in B flat.
inBFlat = #(define-music-function (music) (ly:music?) #{ \transpose bes c' #music #})

quartet =
#(define-music-function (flute clarinet trumpet tuba) (ly:music? ly:music? ly:music? ly:music?)
   #{
     \new StaffGroup <<
       \new Staff \with { instrumentName = "Flute" shortInstrumentName = "Fl." } { #flute }
       \new Staff \with { instrumentName = "Clarinet 1" shortInstrumentName = "Cl." } { #clarinet }
       \new Staff \with { instrumentName = "Trumpet 1" shortInstrumentName = "Tpt." } { #trumpet }
       \new Staff \with { instrumentName = "Tuba" shortInstrumentName = "Tba." } { #tuba }
     >>
   #})
