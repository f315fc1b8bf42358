import { fold } from '../common/fold';

/** A serial or tracking number, whatever its case and however it is broken into groups. */
export function foldCode(code: string): string {
  return fold(code).replace(/[\s\p{Pd}./:]/gu, '');
}

/** What a search is compared with, such as `ab2cd3ef 356938035643809`. */
export function ticketSearchText(ticket: { trackingNo: string; serial?: string | null }): string {
  return `${foldCode(ticket.trackingNo)} ${foldCode(ticket.serial ?? '')}`.trim();
}
