import { setStringAsync } from 'expo-clipboard';
import type { CopyText } from './capabilities';

// In a browser on plain HTTP, expo-clipboard itself falls back to the older way of copying.
export const copyText: CopyText = (text) => setStringAsync(text).catch(() => false);
