import { fold } from '@tto/model/search-text';
import type { Report } from '../problems';
import type { Table } from '../table';

/** Folded header names. Where a sheet has two for one column, the earlier name here wins. */
const NAMES = {
  date: 'date, dates, show date, event date, concert date, datum, fecha, data, jour, day, tag, dia, giorno',
  city: 'city, town, ville, village, commune, stadt, ort, ciudad, localidad, citta, comune, market',
  region: 'state, region, province, county, st, etat, departement, bundesland, provincia, regione',
  country: 'country, country code, pays, land, pais, paese, nazione',
  venue:
    'venue, venue name, salle, lieu, spielort, spielstatte, halle, sala, recinto, lugar, luogo, locale, teatro, theatre, hall, place, location',
  address: 'address, venue address, addr, street, adresse, anschrift, direccion, indirizzo',
  status: 'status, statut, estado, stato',
  cancelled: 'cancel, cancelled, canceled, annule, annulation, abgesagt, cancelado, annullato',
  lat: 'lat, latitude, breite, breitengrad, latitud, latitudine, y',
  lng: 'lng, lon, long, longitude, lange, langengrad, longitud, longitudine, x',
  time: 'show time, showtime, time, start, start time, heure, horaire, beginn, uhrzeit, zeit, hora, ora, orario',
  title:
    'title, show title, titre, spectacle, titre spectacle, titel, stuck, titulo, obra, titolo, spettacolo',
  notes:
    'notes, note, comments, comment, remarks, remarques, commentaire, notizen, bemerkung, bemerkungen, notas',
};

export type Column = keyof typeof NAMES;

export type Cells = Partial<Record<Column, string>>;

const squeezed = (name: string): string => fold(name.replace(/\(.*\)/, '')).replaceAll(' ', '');

const spellings = Object.entries(NAMES).map(([column, names]) => ({
  column,
  names: names.split(',').map(squeezed),
}));

function positionsIn(header: string[]): [column: string, at: number][] {
  const given = header.map(squeezed);
  return spellings.flatMap(({ column, names }) => {
    const name = names.find((one) => given.includes(one));
    return name ? [[column, given.indexOf(name)]] : [];
  });
}

/** A header names the date, and a city or a venue. */
export function headerScore(cells: string[]): number {
  const found = positionsIn(cells).map(([column]) => column);
  const says = (...columns: Column[]): boolean => columns.some((column) => found.includes(column));
  return says('date') && says('city', 'venue') ? found.length : 0;
}

export function nameCells(
  { header, rows }: Table,
  report: Report,
): { line: number; cells: Cells }[] {
  const positions = positionsIn(header);
  for (const [at, name] of header.entries()) {
    const used = positions.some((position) => position[1] === at);
    if (!used && rows.some(({ cells }) => cells[at]))
      report('unusedColumn', null, name || `${at + 1}`);
  }
  return rows.flatMap(({ line, cells }) => {
    // An unquoted separator has pushed the cells sideways, so none of them can be trusted.
    const surplus = cells.slice(header.length).find(Boolean);
    if (surplus) report('extraCells', line, surplus);
    const named = positions.map(([column, at]) => [column, cells[at] ?? '']);
    return surplus ? [] : { line, cells: Object.fromEntries(named) };
  });
}
