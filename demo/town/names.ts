import type { Random } from '../random';

export const TOWN_NAME = 'Wrenmouth';
export const RIVER_NAME = 'River Wren';

export const HIGH_ROAD_NAMES = [
  'High Street',
  'Ashcombe Road',
  'Northgate',
  'Abbey Road',
  'Westgate',
  'Bridge Street',
  'Ferry Road',
];

export const PARK_NAMES = [
  'Jubilee Park',
  'Abbey Fields',
  'Heron Park',
  'The Butts',
  'Coronation Gardens',
  'Tenter Green',
  'Pound Meadow',
  'Glebe Park',
];

export const DISTRICT_NAMES = [
  'Eastfield',
  'Kiln End',
  'Highcroft',
  'Abbotsleigh',
  'Westbrook',
  'Millmead',
  'Southbank',
  'Ferry Green',
];

const STEMS = `Acacia Albion Alder Anchor Ash Aspen Barley Beacon Beech Birch Bramble Brewery Brook
  Castle Cedar Chapel Cherry Chestnut Church Clover College Cooper Cowslip Crown Curlew Dove Drover
  Elder Elm Falcon Fern Finch Forge Foundry Foxglove Fuller Garden Glebe Glover Granary Grange
  Harvest Hawthorn Hazel Heather Heron Holly Ivy Juniper Kestrel Kiln King Lark Laurel Lavender
  Lime Linden Linnet Malthouse Manor Maple Mason Meadow Mill Mulberry Myrtle Nursery Oak Orchard
  Osier Paddock Pear Pine Plover Poplar Potter Primrose Priory Quarry Queen Rectory Robin Rope Rose
  Rowan Saddler Saffron School Sheaf Silver Sorrel Spinney Spring Swallow Swan Sycamore Tanner
  Teasel Thistle Tithe Union Vine Walnut Warren Weaver Well Wheat Willow Windmill Wool Yarrow
  Yew`.split(/\s+/);
const ENDINGS = 'Street Road Lane Avenue Way Drive Grove Row Terrace Gardens'.split(' ');
const DEAD_ENDINGS = 'Close Court Mews Place Croft End'.split(' ');

/** Hands out each street name once. */
export function streetNamer(random: Random): (isDeadEnd: boolean) => string | undefined {
  const namesWith = (endings: string[]): string[] =>
    random.shuffle(STEMS.flatMap((stem) => endings.map((ending) => `${stem} ${ending}`)));
  const [through, deadEnds] = [namesWith(ENDINGS), namesWith(DEAD_ENDINGS)];
  return (isDeadEnd) => (isDeadEnd ? deadEnds : through).pop();
}
