/** What a new shop starts with, until its admin edits them. */
export const DEFAULT_SHOP_TEXTS = {
  smsTemplate: '{shopName}: your {device} is {status}. Tracking number: {trackingNo}',
  emailTemplate:
    'Hello {name},\n\nYour {device} is {status}.\nYour tracking number is {trackingNo}.\n\n{shopName}',
  slipTerms: 'Please keep this slip, and bring it when you collect your device.',
};
