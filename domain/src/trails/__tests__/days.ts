import { fixAt } from '../../pings/__tests__/fixAt';

/** A ping every 2 minutes at one place, both ends included. */
export function parked(from: number, to: number, northM: number, accuracyM = 10) {
  return Array.from({ length: (to - from) / 2 + 1 }, (_, step) =>
    fixAt(from + step * 2, northM, accuracyM),
  );
}

/** A ping every 200 m on a straight road at 36 km/h, without the two ends. */
export function driving(from: number, fromM: number, toM: number) {
  return Array.from({ length: Math.abs(toM - fromM) / 200 - 1 }, (_, step) =>
    fixAt(from + (step + 1) / 3, fromM + Math.sign(toM - fromM) * (step + 1) * 200),
  );
}

/** 10 minutes at the shop, 6 km in 10 minutes, 30 minutes at a customer's. */
export const oneCall = [...parked(0, 10, 0), ...driving(10, 0, 6000), ...parked(20, 50, 6000)];
