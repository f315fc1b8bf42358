import type { AddressParts } from '../place';
import type { Tags } from './readObjects';

export const WANTED_TAGS = [
  ...['housenumber', 'street', 'place', 'postcode', 'city', 'country'].map((key) => `addr:${key}`),
  ...['highway', 'name', 'type'],
];

/** Named ways under `highway` that nobody gives as an address. */
const NOT_STREETS = /^(proposed|construction|platform|bus_stop|path|cycleway|steps|bridleway)$/;

function textOf(value: string | undefined): string | null {
  return value?.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null;
}

/** `relatedStreet` is from an associatedStreet relation, for a house that names none itself. */
export function houseOf(tags: Tags = {}, relatedStreet?: string): AddressParts | null {
  const houseNumber = textOf(tags['addr:housenumber']);
  const street = textOf(tags['addr:street'] ?? relatedStreet ?? tags['addr:place']);
  if (!houseNumber || !street) return null;
  const country = textOf(tags['addr:country'])?.toUpperCase();
  return {
    street,
    houseNumber,
    postcode: textOf(tags['addr:postcode']),
    town: textOf(tags['addr:city']),
    country: country?.length === 2 ? country : null,
  };
}

export function streetOf({ highway, name }: Tags = {}): AddressParts | null {
  const street = highway && !NOT_STREETS.test(highway) && textOf(name);
  return street ? { street, houseNumber: null, postcode: null, town: null, country: null } : null;
}
