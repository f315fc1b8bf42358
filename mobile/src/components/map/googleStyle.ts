import type { MapStyleElement } from 'react-native-maps';
import type { MapColors } from '../../theme/mapColors';

/** Google's map in the app's colours, without the shops and stations that would compete with pins. */
export function googleStyle(colors: MapColors): MapStyleElement[] {
  const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  return [
    paint('all', 'geometry', colors.land),
    paint('all', 'labels.text.fill', colors.label),
    paint('all', 'labels.text.stroke', colors.land),
    paint('landscape.man_made', 'geometry.stroke', colors.building),
    paint('poi', 'geometry', colors.district),
    paint('poi.park', 'geometry', colors.park),
    paint('water', 'geometry', colors.water),
    paint('road', 'geometry.fill', colors.street),
    paint('road', 'geometry.stroke', colors.roadEdge),
    paint('road.highway', 'geometry.fill', colors.mainRoad),
    paint('transit.line', 'geometry', colors.border),
    paint('administrative', 'geometry.stroke', colors.border),
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  ];
}
