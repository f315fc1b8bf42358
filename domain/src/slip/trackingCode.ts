/** What a ticket's QR code holds: the tracking page where customers can reach one, or the number. */
export function trackingCode(trackingNo: string, publicUrl: string | null): string {
  return publicUrl ? `${publicUrl}/app/track/${trackingNo}` : trackingNo;
}
