import type { Health } from '@service-tracking/domain/pings/schemas';
import { BatteryState, getPowerStateAsync } from 'expo-battery';

/** Leaves out what the system cannot tell. A failure here must not hold up a ping. */
export async function readBattery(): Promise<Health> {
  const power = await getPowerStateAsync().catch(() => null);
  if (!power) return {};
  const { batteryLevel, batteryState, lowPowerMode } = power;
  return {
    powerSaving: lowPowerMode,
    ...(batteryLevel >= 0 && { batteryPercent: Math.round(batteryLevel * 100) }),
    ...(batteryState !== BatteryState.UNKNOWN && {
      charging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
    }),
  };
}
