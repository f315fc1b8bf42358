import { importExtract } from '../features/addresses/importExtract';
import type { Command } from './command';

const ROWS_PER_REPORT = 100_000;

const count = (value: number): string => value.toLocaleString('en');

export const importAddressesCommand: Command = {
  name: 'import-addresses',
  parameters: ['FILE'],
  summary: "Load a region's streets and house numbers from an .osm.pbf file",
  async run({ db }, [file = ''], terminal) {
    let reportedPercent = 0;
    const { name, houses, streetPoints, replaced } = await importExtract(db, file, {
      onRead(share) {
        const percent = Math.floor(share * 10) * 10;
        if (percent > reportedPercent) terminal.progress(`Reading: ${percent}%`);
        reportedPercent = percent;
      },
      onStored(rows) {
        if (rows % ROWS_PER_REPORT === 0)
          terminal.progress(`Storing: ${count(rows)} places so far`);
      },
    });
    terminal.print(
      `${replaced ? 'Replaced' : 'Added'} the region "${name}": ` +
        `${count(houses)} addresses and ${count(streetPoints)} points along streets.`,
    );
  },
};
