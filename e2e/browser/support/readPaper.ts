import { execFileSync } from 'node:child_process';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { findProgram } from '../../../scripts/programs';

/** CI must have poppler-utils. Elsewhere, tests that read a PDF are skipped without it. */
export const CAN_READ_PDF = Boolean(process.env.CI || findProgram(['pdftoppm']));

export function decodeQrCode(png: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(png);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

export function readPdf(input: Buffer) {
  const run = (program: string, ...args: string[]) =>
    execFileSync(program, args, { input, maxBuffer: Infinity });
  const points = /Page size: +([\d.]+) x ([\d.]+)/.exec(String(run('pdfinfo', '-')))!.slice(1);
  return {
    sizeMm: points.map((length) => Math.round((Number(length) / 72) * 25.4)),
    /** Each page's text, with single spaces between its words. */
    pages: String(run('pdftotext', '-raw', '-', '-'))
      .split('\f')
      .slice(0, -1)
      .map((text) => text.replace(/\s+/g, ' ').trim()),
    picture: (page: number) =>
      run('pdftoppm', '-png', '-r', '120', '-f', `${page}`, '-singlefile', '-'),
  };
}
