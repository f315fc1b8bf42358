import type { Point } from '@service-tracking/domain/geo/distance';

export interface AddressParts {
  street: string;
  /** Null for a point along a street. */
  houseNumber: string | null;
  postcode: string | null;
  town: string | null;
  /** ISO 3166 two-letter code. */
  country: string | null;
}

export type Place = AddressParts & Point;

/** The strip of latitude, 111 m high, under which a place is indexed. */
export function bandOf(lat: number): number {
  return Math.floor(lat * 1000);
}
