import { expoExport } from './expoExport';

/** Not an installable app: it shows that every import resolves on Android and iOS. */
export function buildPhones(outDir: string): Promise<void> {
  // The Hermes compiler is not published for every processor.
  return expoExport(outDir, ['--platform', 'android', '--platform', 'ios', '--no-bytecode']);
}
