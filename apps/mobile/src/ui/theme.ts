import { createContext, use } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

const light = {
  background: '#f6f5f2',
  card: '#ffffff',
  raised: '#edebe6',
  line: '#dfdcd5',
  outline: '#8b8d94',
  text: '#17181c',
  muted: '#5c606b',
  accentFill: '#ffb224',
  onAccent: '#17181c',
  accent: '#8a5200',
  accentWash: '#fff1d6',
  inverse: '#f3f3f1',
  good: '#13703f',
  bad: '#b3261e',
  travel: '#1d58b8',
};

const dark: Colors = {
  ...light,
  background: '#0f1014',
  card: '#1a1c22',
  raised: '#262931',
  line: '#2e313a',
  outline: '#6b6f7b',
  text: '#f3f3f1',
  muted: '#a3a7b3',
  accent: '#ffb224',
  accentWash: '#33270f',
  good: '#5fd49a',
  bad: '#ff8a80',
  travel: '#8ab8ff',
};

export type Colors = typeof light;
export type Tone = keyof Colors;

export const palettes = { light, dark };

export const ColorsContext = createContext(light);

export function useColors(): Colors {
  return use(ColorsContext);
}

export const FONT = Platform.OS === 'web' ? '"Inter Variable", system-ui, sans-serif' : 'Inter';

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

export const RADIUS = { control: 10, card: 14 };

/** Wide enough for a side rail, and a list beside its detail. */
export function useWide(): boolean {
  return useWindowDimensions().width >= 1000;
}
