export const A5_MM = { width: 148, height: 210 };

function a5In(unitsPerInch: number): { width: number; height: number } {
  const convert = (mm: number): number => Math.round((mm / 25.4) * unitsPerInch);
  return { width: convert(A5_MM.width), height: convert(A5_MM.height) };
}

export const A5_POINTS = a5In(72);
export const A5_CSS_PIXELS = a5In(96);
