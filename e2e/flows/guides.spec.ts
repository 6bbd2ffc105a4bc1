import type { Page } from '@playwright/test';

import { guides } from '../../src/assets/guides';
import type { Guide } from '../../src/domain/guide';
import { auditLayout } from '../support/auditLayout';
import { expect, getButton, openTab, test } from '../support/test';

/** A 320 by 568 pt phone, less its 20 pt status bar. */
test.use({ viewport: { width: 320, height: 548 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/?scenario=empty');
  await openTab(page, 'Guides');
});

async function openGuide(page: Page, guide: Guide): Promise<void> {
  await getButton(page, `${guide.title}, ${guide.summary}`).click();
  await page.getByRole('heading', { name: guide.title, exact: true }).waitFor();
}

/** Lists text, diagram labels included, that leaves its container. Runs in the page. */
function findOverflowingText(article: Element): string[] {
  return [...article.querySelectorAll('[dir="auto"], svg text')]
    .filter(element => {
      const box = element.getBoundingClientRect();
      const limit = (element.closest('svg') ?? article).getBoundingClientRect();
      return box.left < limit.left || box.right > limit.right;
    })
    .map(element => element.textContent ?? '');
}

test('every guide renders at 320 pt without clipping', async ({ page }) => {
  test.slow();
  for (const guide of guides) {
    await openGuide(page, guide);

    const problems = [
      ...(await page.evaluate(auditLayout)),
      ...(await page
        .getByTestId('guide-article')
        .evaluate(findOverflowingText)),
    ];

    expect.soft(problems, guide.id).toEqual([]);
    await getButton(page, 'Back').click();
  }
});

test('every first-aid guide shows its whole first step without scrolling', async ({
  page,
}) => {
  test.slow();
  for (const guide of guides.filter(({ group }) => group === 'firstAid')) {
    await openGuide(page, guide);

    await expect
      .soft(page.getByTestId('guide-step').first(), guide.id)
      .toBeInViewport({ ratio: 1, timeout: 2000 });
    await getButton(page, 'Back').click();
  }
});

test('the baby link jumps to the baby steps', async ({ page }) => {
  await getButton(page, 'Choking').click();

  await getButton(page, /^Baby under 1/).click();

  await expect(page.getByText('Lay the baby face down')).toBeInViewport();
});

test('the metronome flashes on screen under Reduce Motion', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await openTab(page, 'Guides');
  await getButton(page, 'CPR').click();

  await getButton(page, 'Start').click();

  await expect(page.getByTestId('metronome-flash')).not.toHaveCSS(
    'opacity',
    '0',
  );
});
