import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { createSampleTour } from '@tto/model/api/tours';
import { button } from './support/actions';
import { expect, LAPTOP, PHONE, test } from './support/people';

for (const [colorScheme, size] of [
  ['dark', PHONE],
  ['light', LAPTOP],
]) {
  test(`the sample tour’s pages meet WCAG AA by axe’s rules, in the ${colorScheme} theme`, async ({
    user,
  }) => {
    const ana = await user('Ana Alto', { colorScheme, ...size });
    const { page } = ana;
    const { id } = await ana.api.call(createSampleTour, { body: { id: randomUUID() } });
    const found = [];
    for (const path of [
      '',
      'dates',
      'map',
      'contacts',
      'documents',
      'invitations',
      'notifications',
      'team',
      'settings',
      'date/new',
      'request',
    ]) {
      await page.goto(`/t/${id}/${path}`);
      await page.getByRole('heading', { level: 1 }).or(button(page, 'Zoom in')).first().waitFor();
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        .analyze();
      found.push(
        ...violations.map(
          ({ id: rule, nodes }) => `${path}: ${rule} ${nodes[0].html.slice(0, 150)}`,
        ),
      );
    }
    expect(found).toEqual([]);
  });
}
