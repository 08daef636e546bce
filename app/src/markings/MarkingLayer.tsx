import type { Marking, Rotation } from '@tactus/core';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import type { Tile } from '../reader/scene/geometry';
import { usePalette } from '../theme';
import { decodePoints } from './markingGeometry';
import { formatPath, getStrokeProps, TEXT_SIZE_FRACTION } from './strokes';

interface MarkingLayerProps {
  tile: Tile;
  rotation: Rotation;
  markings: Marking[];
}

/** Draws a page's markings over one of its tiles. Shared pen marks and text are red; private ones are blue. */
export function MarkingLayer({ tile, rotation, markings }: MarkingLayerProps) {
  const palette = usePalette();
  const { crop, frame, pageSize } = tile;
  if (markings.length === 0) return null;
  return (
    <Svg
      width={frame.width}
      height={frame.height}
      viewBox={`${crop.left * pageSize.width} ${crop.top * pageSize.height} ${frame.width} ${frame.height}`}
      style={styles.layer}
    >
      {markings.map(({ id, tool, points, text, shared }) => {
        const pixels = decodePoints(points, rotation, pageSize);
        const inkColor = shared ? palette.danger : palette.link;
        return tool === 'text' ? (
          <Text
            key={id}
            testID="marking"
            {...pixels[0]}
            fill={inkColor}
            fontFamily="sans-serif"
            fontWeight="700"
            fontSize={TEXT_SIZE_FRACTION * pageSize.width}
            textAnchor="middle"
            alignmentBaseline="middle"
          >
            {text}
          </Text>
        ) : (
          <Path
            key={id}
            testID="marking"
            d={formatPath(pixels)}
            {...getStrokeProps(palette, tool, pageSize.width)}
            {...(tool === 'pen' && { stroke: inkColor })}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
