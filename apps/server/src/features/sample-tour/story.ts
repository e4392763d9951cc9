/**
 * The sample tour's content. The cities are real; every venue, hotel, street and person is made up,
 * and the phone numbers are from the range that France keeps for fiction.
 */
import type { DateStatus } from '@tto/model/entities/show-date';

export const SAMPLE_NAME = 'Sample Tour';

export const cities = {
  Lille: { country: 'FR', timeZone: 'Europe/Paris', lat: 50.63, lng: 3.06 },
  Paris: { country: 'FR', timeZone: 'Europe/Paris', lat: 48.85, lng: 2.35 },
  Lyon: { country: 'FR', timeZone: 'Europe/Paris', lat: 45.75, lng: 4.85 },
  Geneva: { country: 'CH', timeZone: 'Europe/Zurich', lat: 46.2, lng: 6.15 },
  Milan: { country: 'IT', timeZone: 'Europe/Rome', lat: 45.46, lng: 9.19 },
  Bologna: { country: 'IT', timeZone: 'Europe/Rome', lat: 44.49, lng: 11.34 },
  Vienna: { country: 'AT', timeZone: 'Europe/Vienna', lat: 48.21, lng: 16.37 },
  Prague: { country: 'CZ', timeZone: 'Europe/Prague', lat: 50.09, lng: 14.42 },
  Berlin: { country: 'DE', timeZone: 'Europe/Berlin', lat: 52.52, lng: 13.41 },
};

export type City = keyof typeof cities;

export type Address = [name: string, street: string];

/** `me` is whoever explores the sample. They travel with the band. */
export type Party = 'everyone' | 'band' | 'crew' | 'me';

export const people: { name: string; jobTitle: string; party: Party }[] = [
  { name: 'Maya Example', jobTitle: 'Vocals', party: 'band' },
  { name: 'Theo Sample', jobTitle: 'Guitar', party: 'band' },
  { name: 'Inès Fictive', jobTitle: 'Drums', party: 'band' },
  { name: 'Jonas Muster', jobTitle: 'Sound', party: 'crew' },
  { name: 'Pia Esempio', jobTitle: 'Lighting', party: 'crew' },
  { name: 'Sam Makebelieve', jobTitle: 'Driver', party: 'crew' },
];

export interface Line {
  start: string;
  end?: string;
  title: string;
  party: Party;
  tbc?: true;
  private?: true;
  show?: true;
  atHotel?: true;
  notes?: string;
}

const lobbyCall: Line = { start: '10:00', title: 'Lobby call', party: 'everyone', atHotel: true };
const loadIn: Line = { start: '14:00', title: 'Load-in', party: 'crew' };

const showDay: Line[] = [
  loadIn,
  { start: '16:30', end: '17:30', title: 'Soundcheck', party: 'band' },
  { start: '19:00', title: 'Dinner', party: 'everyone', tbc: true },
  { start: '21:00', end: '22:30', title: 'Show', party: 'everyone', show: true },
  { start: '23:00', end: '01:00', title: 'Load-out', party: 'crew' },
  { start: '01:15', title: 'Bus call', party: 'everyone' },
];

export interface Stop {
  /** Days from today. */
  day: number;
  city: City;
  status: DateStatus;
  title?: string;
  venue?: Address;
  hotel?: { address: Address; nights: number };
  notes?: string;
  lines: Line[];
}

export const stops: Stop[] = [
  {
    day: -2,
    city: 'Lille',
    status: 'confirmed',
    venue: ['Le Beffroi Imaginaire', '4 rue des Lampions'],
    lines: showDay,
  },
  {
    day: -1,
    city: 'Paris',
    status: 'confirmed',
    venue: ['Salle Chimère', '12 passage du Mirage'],
    hotel: { address: ['Hôtel du Songe', '3 cour du Mirage'], nights: 1 },
    lines: showDay,
  },
  {
    day: 0,
    city: 'Lyon',
    status: 'confirmed',
    venue: ['La Soierie', '21 quai des Fileuses'],
    hotel: { address: ['Hôtel des Fuseaux', '8 rue des Tisseurs'], nights: 2 },
    notes: 'This tour is made up, and only you can see it. Change anything you like.',
    lines: [
      ...showDay,
      {
        start: '18:00',
        end: '18:20',
        title: 'Radio interview',
        party: 'me',
        private: true,
        notes: 'By phone, from the production office.',
      },
    ],
  },
  {
    day: 1,
    city: 'Lyon',
    status: 'dayOff',
    lines: [{ start: '19:30', title: 'Company dinner', party: 'everyone', atHotel: true }],
  },
  {
    day: 2,
    city: 'Geneva',
    status: 'confirmed',
    venue: ['Le Quai des Fables', '2 quai des Fables'],
    hotel: { address: ['Pension du Lac Inventé', '17 chemin des Contes'], nights: 1 },
    lines: [
      { ...lobbyCall, start: '07:30' },
      { ...loadIn, start: '10:30' },
      { start: '15:00', end: '16:15', title: 'Matinée', party: 'everyone', show: true },
      { start: '20:30', end: '22:00', title: 'Evening show', party: 'everyone', show: true },
    ],
  },
  {
    day: 3,
    city: 'Milan',
    status: 'travel',
    title: 'Geneva to Milan',
    hotel: { address: ['Albergo Fantasia', 'Via delle Favole 9'], nights: 3 },
    lines: [lobbyCall],
  },
  {
    day: 4,
    city: 'Milan',
    status: 'option',
    venue: ['Officina dei Sogni', 'Via dei Miraggi 30'],
    lines: [],
  },
  {
    day: 5,
    city: 'Bologna',
    status: 'cancelled',
    venue: ['Teatro Immaginario', 'Vicolo Inventato 1'],
    lines: [],
  },
  {
    day: 6,
    city: 'Vienna',
    status: 'confirmed',
    venue: ['Märchenhalle', 'Fabelgasse 44'],
    lines: showDay,
  },
  {
    day: 7,
    city: 'Prague',
    status: 'confirmed',
    venue: ['Klub Přelud', 'Vymyšlená 7'],
    lines: showDay,
  },
  {
    day: 9,
    city: 'Berlin',
    status: 'confirmed',
    venue: ['Luftschloss', 'Erfundene Allee 100'],
    lines: showDay,
  },
];

export function fictionalPhone(n: number): string {
  return `+3363998${String(100 + n).padStart(4, '0')}`;
}

export const papers = [
  {
    title: 'Technical sheet',
    category: 'technical' as const,
    pages: [
      [
        'Technical sheet (sample)',
        'Stage: 8 m by 6 m at least',
        'Power: 63 A, three phases',
        'Four monitor mixes',
        'Drum riser: 2 m by 2 m',
      ],
      ['Input list (sample)', '1  Kick', '2  Snare', '3  Overhead', '4  Guitar', '5  Lead vocal'],
    ],
  },
  {
    title: 'Train to Lyon',
    category: 'travel' as const,
    pages: [
      ['Sample ticket', 'Paris 09:04, Lyon 11:00', 'Coach 7, seat 42', 'Not valid for travel'],
    ],
  },
];
