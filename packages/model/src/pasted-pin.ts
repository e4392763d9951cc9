/** Reads a position out of pasted coordinates or a maps link. A link is never fetched. */
import { pointAt, type Point } from './geo';

export type PastedPin = (Point & { name: string }) | 'linkWithoutPin' | null;

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER},[\s+]*${NUMBER}`;

/** In order of trust: a link's own pin comes before the centre of its view. */
const IN_LINKS = [
  String.raw`.*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate|ll)=(?:loc:)?${PAIR}`,
  String.raw`[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`[?&]to=ll\.${PAIR}`,
  String.raw`/(?:place|search)/${PAIR}`,
  String.raw`^geo:(?!0,0\?)${PAIR}`,
  String.raw`^(?!.*/dir/).*/@${PAIR}`,
  String.raw`#map=\d+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern));

const DECIMAL = /^\(?(-?\d{1,3}\.\d+)\s*[,;\s]\s*(-?\d{1,3}\.\d+)\)?$/;
const DECIMAL_COMMAS = /^(-?\d{1,3},\d+)(?:,?\s+|\s*;\s*)(-?\d{1,3},\d+)$/;
const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?)\s*°?\s*(?:(\d\d?(?:\.\d+)?)\s*['′’]\s*)?(?:(\d\d?(?:\.\d+)?)\s*["″”]\s*)?`;
const COMPASS = new RegExp(String.raw`^${ANGLE}([NS])[\s,]*${ANGLE}([EW])$`, 'i');

function fromText(text: string): Point | null {
  const [, lat, lng] = DECIMAL.exec(text) ?? DECIMAL_COMMAS.exec(text) ?? [];
  if (lat && lng) return pointAt(Number(lat.replace(',', '.')), Number(lng.replace(',', '.')));
  const parts = COMPASS.exec(text);
  if (!parts) return null;
  const angle = ([degrees, minutes = '0', seconds = '0', side = '']: string[]): number =>
    (/[SW]/i.test(side) ? -1 : 1) *
    (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
  return pointAt(angle(parts.slice(1, 5)), angle(parts.slice(5)));
}

function unescaped(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    return link;
  }
}

function nameIn(link: string): string {
  const [, name = ''] =
    /\/place\/([^/@?]+)/.exec(link) ?? /[?&](?:name|q)=([^&]+)/.exec(link) ?? [];
  const text = unescaped(name.replaceAll('+', ' '));
  return /^(loc:)?[-\d\s.,°'"NSEW]+(\(|$)/.test(text) ? '' : text;
}

export function readPastedPin(pasted: string): PastedPin {
  const text = pasted.trim().replaceAll('−', '-').slice(0, 4000);
  if (!/^(https?:\/\/|geo:)/i.test(text)) {
    const point = fromText(text);
    return point && { ...point, name: '' };
  }
  const link = unescaped(text);
  const [, lat, lng] = IN_LINKS.map((pattern) => pattern.exec(link)).find(Boolean) ?? [];
  const point = pointAt(Number(lat), Number(lng));
  return point ? { ...point, name: nameIn(text) } : 'linkWithoutPin';
}
