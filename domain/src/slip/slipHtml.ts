import { toString as drawQrCode } from 'qrcode';
import { formatPhone } from '../customers/phone';
import type { Shop } from '../shops/schemas';
import { deviceName } from '../tickets/describe';
import type { Ticket } from '../tickets/schemas';
import { A5_CSS_PIXELS } from './paper';
import { SLIP_STYLE } from './slipStyle';
import { trackingCode } from './trackingCode';

type Detail = 'date' | 'customer' | 'device' | 'serial' | 'fault' | 'accessories' | 'condition';
export type SlipLabels = Record<
  Detail | 'heading' | 'trackingNo' | 'scanHint' | 'quoteHint' | 'none' | 'terms',
  string
>;

export interface Slip {
  shop: Pick<Shop, 'name' | 'phone' | 'address' | 'country' | 'slipTerms' | 'publicUrl'>;
  ticket: Ticket;
  /** As the reader writes dates, in the shop's zone. */
  intakeDate: string;
  language: string;
  labels: SlipLabels;
}

function escape(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Nothing where there is no text. */
function paragraph(className: string, text: string | null): string {
  return text ? `<p class="${className}">${escape(text)}</p>` : '';
}

function detailRows({ shop, ticket, intakeDate, labels }: Slip): string {
  const { customer } = ticket;
  const details: [Detail, string | null][] = [
    ['date', intakeDate],
    ['customer', `${customer.name}\n${formatPhone(customer.phone, shop.country)}`],
    ['device', `${deviceName(ticket)} (${ticket.category})`],
    ['serial', ticket.serial],
    ['accessories', ticket.accessories.join(', ') || labels.none],
    ['fault', ticket.fault],
    ['condition', ticket.condition],
  ];
  return details
    .map(([name, text]) =>
      text ? `<div><dt>${escape(labels[name])}</dt><dd>${escape(text)}</dd></div>` : '',
    )
    .join('');
}

/** The one document behind the preview, the printed slip and the PDF. It loads nothing. */
export async function slipHtml(slip: Slip): Promise<string> {
  const { shop, ticket, labels, language } = slip;
  const code = trackingCode(ticket.trackingNo, shop.publicUrl);
  const qrCode = await drawQrCode(code, { type: 'svg' });
  return `<!doctype html>
<html lang="${escape(language)}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=${A5_CSS_PIXELS.width}">
  <title>${escape(ticket.trackingNo)}</title>
  <style>${SLIP_STYLE}</style>
</head>
<body>
  <h1>${escape(shop.name)}</h1>
  ${paragraph('contact', shop.address)}
  ${paragraph('contact', shop.phone)}
  <section class="tracking">
    <div>
      ${paragraph('label', labels.trackingNo)}
      ${paragraph('number', ticket.trackingNo)}
      ${paragraph('hint', shop.publicUrl ? labels.scanHint : labels.quoteHint)}
      ${paragraph('hint', shop.publicUrl && code)}
    </div>
    ${qrCode}
  </section>
  <h2>${escape(labels.heading)}</h2>
  <dl>${detailRows(slip)}</dl>
  ${shop.slipTerms && `<h2>${escape(labels.terms)}</h2>`}
  ${paragraph('terms', shop.slipTerms)}
</body>
</html>`;
}
