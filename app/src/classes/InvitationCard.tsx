import type { ClassRecord } from '@tactus/core';
import type { Ref } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';

import { useServices } from '../config/services';
import { lightPalette as palette } from '../theme/palette';
import { createQrPath, getJoinLink, parseWebAppUrl, wrapClassName } from './invitation';

export const CARD_SIZE = { width: 900, height: 1200 };

const CENTER_X = CARD_SIZE.width / 2;
const NAME_AREA = { centerY: 250, width: 820, height: 200, maxFontSize: 72 };
const LINE_SPACING = 1.2;
const QR_SIZE = 480;
const MAX_HOST_FONT_SIZE = 44;
/** The mean width of a lower-case Latin glyph, as a fraction of the font size. */
const HOST_GLYPH_WIDTH = 0.65;

/** The QR code of a join link, as SVG elements. It is dark on light in both themes, as scanners expect. */
export function JoinQrCode({ joinCode, size }: { joinCode: string; size: number }) {
  const { webAppUrl } = useServices();
  const { path, moduleCount } = createQrPath(getJoinLink(webAppUrl, joinCode));
  return (
    <G transform={`scale(${size / moduleCount})`}>
      <Rect width={moduleCount} height={moduleCount} rx={2} fill={palette.paper} />
      <Path d={path} fill={palette.heroTop} />
    </G>
  );
}

function ClassName({ name }: { name: string }) {
  const lines = wrapClassName(name);
  // No glyph is wider than the font size, so a line of any script fits.
  const fontSize = Math.min(
    NAME_AREA.maxFontSize,
    NAME_AREA.height / lines.length / LINE_SPACING,
    ...lines.map((line) => NAME_AREA.width / line.length),
  );
  const firstBaseline = NAME_AREA.centerY - ((lines.length - 1) / 2) * fontSize * LINE_SPACING;
  return lines.map((line, index) => (
    <Text
      key={index}
      x={CENTER_X}
      y={firstBaseline + index * fontSize * LINE_SPACING}
      fontSize={fontSize}
      fill={palette.onFill}
    >
      {line}
    </Text>
  ));
}

export function InvitationCard({ classRecord, ref }: { classRecord: ClassRecord; ref: Ref<Svg> }) {
  const { host } = parseWebAppUrl(useServices().webAppUrl);
  const hostFontSize = Math.min(MAX_HOST_FONT_SIZE, NAME_AREA.width / host.length / HOST_GLYPH_WIDTH);
  return (
    <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${CARD_SIZE.width} ${CARD_SIZE.height}`}>
      <Defs>
        <LinearGradient id="invitation" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.heroTop} />
          <Stop offset="1" stopColor={palette.heroBottom} />
        </LinearGradient>
      </Defs>
      <Rect {...CARD_SIZE} fill="url(#invitation)" />
      <G transform={`translate(${CENTER_X - QR_SIZE / 2} 370)`}>
        <JoinQrCode joinCode={classRecord.joinCode} size={QR_SIZE} />
      </G>
      <G fontFamily="sans-serif" fontWeight="bold" textAnchor="middle">
        <Text x={CENTER_X} y={95} fontSize={38} fill={palette.heroMuted}>
          Join us on Tactus
        </Text>
        <ClassName name={classRecord.name} />
        <Text x={CENTER_X} y={920} fontSize={36} fill={palette.heroMuted}>
          Scan, or enter the code at
        </Text>
        <Text x={CENTER_X} y={980} fontSize={hostFontSize} fill={palette.onFill}>
          {host}
        </Text>
        <Text x={CENTER_X} y={1125} fontSize={120} letterSpacing={12} fill={palette.gold}>
          {classRecord.joinCode}
        </Text>
      </G>
    </Svg>
  );
}
