import { distanceM } from '@service-tracking/domain/geo/distance';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Circle, Polyline } from 'react-native-maps';
import { CIRCLE_OPACITY, LINE_WIDTH } from './constants';
import { toLatLng } from './latLng';
import type { MapCircleProps, MapLineProps } from './types';

const TINT = Math.round(CIRCLE_OPACITY * 255).toString(16);

/** Android measures dashes on the screen. iOS measures them in metres, so a line gets 20. */
function dashPattern(points: MapLineProps['points'], width: number): number[] {
  if (Platform.OS !== 'ios') return [4 * width, 4 * width];
  const lengthM = points.reduce(
    (sum, to, index) => sum + distanceM(points[index - 1] ?? to, to),
    0,
  );
  const dashM = Math.max(1, lengthM / 40);
  return [dashM, dashM];
}

export function MapLine({ points, color, width = LINE_WIDTH, dashed }: MapLineProps): ReactNode {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap={dashed ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={dashed ? dashPattern(points, width) : undefined}
    />
  );
}

export function MapCircle({ centre, radiusM, color }: MapCircleProps): ReactNode {
  return (
    <Circle
      center={toLatLng(centre)}
      radius={radiusM}
      strokeColor={color}
      strokeWidth={1}
      fillColor={color + TINT}
    />
  );
}
