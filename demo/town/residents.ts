import type { CustomerDetails } from '@service-tracking/domain/customers/schemas';

const GIVEN = ['Alice', 'Tomasz', 'Mei', 'Owen', 'Farah', 'Callum', 'Rosa', 'Kwame', 'Edith'];
const FAMILY = ['Hartley', 'Novak', 'Chen', 'Pryce', 'Rahman', 'Doyle', 'Mensah', 'Whitlock'];

/** Who lives in the town's house of that index. Ofcom keeps these thousand numbers for fiction. */
export function residentOf(houseIndex: number): CustomerDetails {
  const line = houseIndex % 1000;
  return {
    name: `${GIVEN[line % GIVEN.length]} ${FAMILY[line % FAMILY.length]}`,
    phone: `0114 496 0${String(line).padStart(3, '0')}`,
  };
}
