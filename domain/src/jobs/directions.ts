import type { Point } from '../geo/distance';
import { degreesText } from '../geo/pointText';

export type Destination = Point & { title: string };

/** A `geo:` label stands in brackets, which `encodeURIComponent` lets through. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** The links that can open directions, best first. All go to an app, and none to a web site. */
export function directionLinks({ lat, lng, title }: Destination, platform: string): string[] {
  const point = `${degreesText(lat)},${degreesText(lng)}`;
  if (platform === 'ios') return [`maps://?daddr=${point}&dirflg=d`];
  const pin = `geo:${point}?q=${point}(${encodeLabel(title)})`;
  return platform === 'android' ? [`google.navigation:q=${point}`, pin] : [pin];
}
