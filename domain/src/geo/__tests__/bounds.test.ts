import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { STREET_ZOOM, WORLD_CAMERA, boundsOf, cameraShowing } from '../bounds';
import { ringAround } from '../circle';
import { distanceM } from '../distance';
import { flatten, longitudeNear, unflatten, unwrapPath, worldWidth } from '../mercator';

const PHONE = { width: 300, height: 400 };
const anyPoint = fc.record({
  lat: fc.integer({ min: -80e5, max: 80e5 }).map((n) => n / 1e5),
  lng: fc.integer({ min: -180e5, max: 180e5 }).map((n) => n / 1e5),
});

describe('No points; one point; longitudes 179.9 and -179.9', () => {
  it('shows the world for no points', () => {
    expect(cameraShowing([], PHONE)).toEqual(WORLD_CAMERA);
  });

  it('shows one point at street zoom', () => {
    const { centre, zoom } = cameraShowing([{ lat: 41.01, lng: 28.98 }], PHONE);
    expect(zoom).toBe(STREET_ZOOM);
    expect(centre.lat).toBeCloseTo(41.01, 8);
    expect(centre.lng).toBeCloseTo(28.98, 8);
  });

  it('spans under one degree across the date line', () => {
    const points = [179.9, -179.9].map((lng) => ({ lat: -16.8, lng }));
    const { centre, zoom } = cameraShowing(points, PHONE);
    expect(boundsOf(points).east - boundsOf(points).west).toBeCloseTo(0.2);
    expect(Math.abs(centre.lng)).toBeCloseTo(180);
    expect((360 * PHONE.width) / worldWidth(zoom)).toBeLessThan(1);
  });
});

describe('cameraShowing', () => {
  it('has every point in view, and one at the edge unless it is at street zoom', () => {
    fc.assert(
      fc.property(fc.array(anyPoint, { minLength: 1 }), (points) => {
        const { centre, zoom } = cameraShowing(points, PHONE);
        const middle = flatten(centre);
        const reach = points.flatMap(({ lat, lng }) => {
          const { x, y } = flatten({ lat, lng: longitudeNear(lng, centre.lng) });
          return [(x - middle.x) / PHONE.width, (y - middle.y) / PHONE.height];
        });
        const farthest = Math.max(...reach.map(Math.abs)) * worldWidth(zoom);
        expect(farthest).toBeLessThan(0.5001);
        if (zoom < STREET_ZOOM) expect(farthest).toBeGreaterThan(0.4999);
      }),
      { seed: 2 },
    );
  });

  it('gives a real zoom when the padding leaves no room', () => {
    const points = [0, 1].map((lat) => ({ lat, lng: 5 }));
    expect(cameraShowing(points, { width: -20, height: 0 }).zoom).toBeGreaterThanOrEqual(0);
  });
});

describe('the flat map', () => {
  it('gives every point back', () => {
    fc.assert(
      fc.property(anyPoint, (point) => distanceM(unflatten(flatten(point)), point) < 0.001),
      { seed: 3 },
    );
  });

  it('takes a path over the date line the short way', () => {
    const path = [179, -179, -178, 179].map((lng) => ({ lat: 0, lng }));
    expect(unwrapPath(path).map(({ lng }) => lng)).toEqual([179, 181, 182, 179]);
  });

  it('draws a closed ring within 1% of its radius', () => {
    fc.assert(
      fc.property(anyPoint, fc.integer({ min: 5, max: 5000 }), (centre, radiusM) => {
        const ring = ringAround(centre, radiusM);
        expect(ring.at(-1)).toEqual(ring[0]);
        return ring.every((corner) => Math.abs(distanceM(centre, corner) / radiusM - 1) < 0.01);
      }),
      { seed: 4 },
    );
  });
});
