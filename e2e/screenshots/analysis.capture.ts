import type { Locator, Page } from '@playwright/test';

import { GLOSSARY, GLOSSARY_GROUPS, TERM_IDS } from '../../src/components/explanations/glossary';
import { getButton, openTab, tapButton, tapDevControls } from '../support/app';
import { captureStates } from '../support/captureStates';
import { openDetail } from '../support/openDetail';
import { getPointIn, holdAndDrag } from '../support/touch';

function scrollIntoView(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function dismissSheet(page: Page) {
  const backdrop = getButton(page, 'Dismiss');
  await backdrop.tap({ position: { x: 8, y: 8 } });
  await backdrop.waitFor({ state: 'hidden' });
}

async function openGlossary(page: Page) {
  await openTab(page, 'Settings');
  await tapButton(page, /^Glossary/);
}

captureStates('Analysis panel', async (page, captureState) => {
  await openDetail(page, 'BTC/USDT');
  await scrollIntoView(page.getByText(/Not financial advice/));
  await captureState('analysis-summary');

  await tapButton(page, 'Alert me at Kijun');
  await getButton(page, 'Kijun has an alert').waitFor();
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await scrollIntoView(getButton(page, 'Record another position'));
  await captureState('analysis-score-levels-position');

  await tapButton(page, /^Last cross,/);
  await captureState('analysis-sheet-cross');
  await dismissSheet(page);

  await tapButton(page, /^Cloud,/);
  await tapButton(page, 'How it is calculated');
  await captureState('analysis-sheet-calculation');
});

captureStates('Analysis replay', async (page, captureState) => {
  await openDetail(page, 'PEPE/USDT');
  await holdAndDrag(page, await getPointIn(page.getByTestId('chart-1h'), 0.2, 0.3));
  await scrollIntoView(page.getByText(/Not financial advice/));
  await captureState('analysis-replay');

  await scrollIntoView(getButton(page, 'Record a position'));
  await captureState('analysis-replay-score-levels');

  await tapButton(page, /^RSI divergence,/);
  await captureState('analysis-replay-sheet');
});

captureStates('Analysis without data', async (page, captureState) => {
  await openDetail(page, 'MON/USDT');
  await scrollIntoView(getButton(page, 'Record a position'));
  await captureState('analysis-short-history');

  await tapDevControls(page, 'Slow responses', 'Restore the sample');
  await openDetail(page, 'BTC/USDT');
  await scrollIntoView(page.getByLabel('Loading the analysis'));
  await captureState('analysis-loading');
});

captureStates('Glossary list', async (page, captureState) => {
  await openGlossary(page);
  await captureState('glossary');

  await page.getByLabel('Search the glossary').fill('kijun');
  await captureState('glossary-search');

  await page.getByLabel('Search the glossary').fill('Fibonacci');
  await captureState('glossary-no-match');
});

for (const group of GLOSSARY_GROUPS) {
  captureStates(`Glossary ${group}`, async (page, captureState) => {
    await openGlossary(page);
    for (const termId of TERM_IDS.filter((id) => GLOSSARY[id].group === group)) {
      await page.getByText(GLOSSARY[termId].subtitle, { exact: true }).tap();
      await captureState(`glossary-${termId}`);
      await dismissSheet(page);
    }
  });
}
