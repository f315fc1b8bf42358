/** What a new shop starts with, until its admin edits them. */
export const DEFAULT_SHOP_TEXTS = {
  smsTemplate:
    '{shopName}: an update on your {device}. Status: {status}. Tracking number: {trackingNo}',
  emailTemplate:
    'Hello {name},\n\nHere is an update on your {device}.\n\nStatus: {status}\nTracking number: {trackingNo}\n\n{shopName}',
  slipTerms: 'Please keep this slip, and bring it when you collect your device.',
};
