import { readFileSync } from 'node:fs';
import { button, chooseFile, link, save, text } from './support/actions';
import { expectDrawn, pdfOf } from './support/pdf';
import { expect, test, tourOf } from './support/people';

test('a ticket added from a day shows there for its passenger alone, saved for offline, and can be replaced', async ({
  user,
}) => {
  const [admin, ana, ben] = [
    await user('Max Manager'),
    await user('Ana Alto'),
    await user('Ben Bass'),
  ];
  const { day } = await tourOf(admin, ana, ben);
  for (const { page } of [admin, ana, ben]) await page.goto(day);
  const { page } = admin;
  await link(page, 'Add document').click();
  await chooseFile(page, 'Choose a file', 'Train.pdf', await pdfOf(['Seat 42']), 'application/pdf');
  await page.getByRole('radio', { name: 'Travel' }).click();
  await page.getByRole('checkbox', { name: 'Ana Alto' }).click();
  await save(page);

  await link(ana.page, /Train.*Saved offline/).click();
  await expectDrawn(ana.page, 'Seat 42');
  await expect(text(ben.page, 'Train')).toHaveCount(0);

  await link(page, 'Train').click();
  await link(page, 'Edit document').click();
  await chooseFile(page, 'Replace the file', 'New.pdf', await pdfOf(['Seat 7']), 'application/pdf');
  await save(page);
  await expectDrawn(ana.page, 'Seat 7');
});

test('a long PDF scrolls and zooms, a picture shows, and an SVG or a damaged PDF is only handed on', async ({
  user,
}) => {
  const admin = await user('Max Manager');
  const { page } = admin;
  const { tourId, at } = await tourOf(admin);
  const open = async (name, content) =>
    page.goto(at(`view/${(await admin.addDocument(tourId, { title: name }, content, name)).id}`));

  await open('book.pdf', await pdfOf(Array.from({ length: 60 }, (_, n) => `Page ${n + 1}.`)));
  const first = await expectDrawn(page, 'Page 1.');
  const { width } = (await first.boundingBox())!;
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await first.boundingBox())!.width).toBeGreaterThan(1.4 * width);
  await page.locator('canvas').last().scrollIntoViewIfNeeded();
  await expectDrawn(page, 'Page 60.');

  await open('plot.png', readFileSync('apps/mobile/assets/icon-192.png'));
  await expect(page.getByRole('img', { name: 'plot.png' })).toHaveJSProperty('naturalWidth', 192);

  await open('broken.pdf', 'Not a PDF');
  await expect(text(page, 'It is damaged or locked')).toBeVisible();

  await open(
    'plot.svg',
    '<svg xmlns="http://www.w3.org/2000/svg"><script>document.title = "ran"</script></svg>',
  );
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);
  expect(download.suggestedFilename()).toBe('plot.svg');
  await expect(page).toHaveTitle(/^plot\.svg/);
});
