import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, type Page } from '@playwright/test';
import Pdf from 'pdfkit';

/** A page for each heading, and an attachment that brings it to about `bytes`. */
export function pdfOf(headings: string[], bytes = 1) {
  const pdf = new Pdf({ autoFirstPage: false });
  for (const heading of headings) pdf.addPage().fontSize(48).text(heading);
  pdf.file(randomBytes(bytes), { name: 'padding.bin' });
  pdf.end();
  return buffer(pdf);
}

/** The page with these words has ink on it. */
export async function expectDrawn(page: Page, words: string) {
  const sheet = page.getByRole('document').locator('canvas', { hasText: words });
  const hasInk = (canvas: HTMLCanvasElement) =>
    canvas
      .getContext('2d')!
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.some((value, n, all) => n % 4 === 0 && value < 50 && all[n + 3] === 255);
  await expect.poll(() => sheet.evaluate(hasInk)).toBe(true);
  return sheet;
}
