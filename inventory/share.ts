// What leaves the app for one figure: the text for the share sheet, and the link for the browser.
import type { FigureFields } from './figure';

export function shareText(
  fields: Pick<FigureFields, 'name' | 'series' | 'itemNumber' | 'sellingUrl'>,
): string {
  const number = fields.itemNumber?.replace(/^[#＃]?/, '#');
  const title = [fields.name, fields.series, number].filter(Boolean).join(' · ');
  return fields.sellingUrl ? `${title}\n${fields.sellingUrl}` : title;
}

/** Phones refuse to open a link with a scheme in capitals or a bare space. */
export function openableUrl(url: string): string {
  return url
    .replace(/^https?/i, (scheme) => scheme.toLowerCase())
    .replace(/\s/g, (space) => encodeURIComponent(space));
}
