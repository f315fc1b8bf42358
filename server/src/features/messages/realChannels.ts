import type { Channel } from '@service-tracking/domain/messages/schemas';
import type { Settings } from '../../settings';

/** Whether each channel has a sender that reaches customers. The stand-in serves the others. */
export function realChannels(settings: Settings): Record<Channel, boolean> {
  return { sms: settings.SMS_GATEWAY_URL !== undefined, email: settings.SMTP_URL !== undefined };
}
