import { GLOSSARY } from '../../src/components/explanations/glossary';
import { openTab, tapButton } from '../support/app';
import { captureStates } from '../support/captureStates';

captureStates('glossary', async (page, captureState) => {
  await openTab(page, 'Settings');
  await tapButton(page, /^Glossary/);
  await captureState('glossary');

  for (const [termId, { subtitle }] of Object.entries(GLOSSARY)) {
    await page.getByText(subtitle, { exact: true }).tap();
    await captureState(`glossary-${termId}`);
    await page.getByLabel('Dismiss').tap({ position: { x: 8, y: 8 } });
    await page.getByLabel('Dismiss').waitFor({ state: 'detached' });
  }

  await page.getByLabel('Search the glossary').fill('kijun');
  await captureState('glossary-search');
  await page.getByLabel('Search the glossary').fill('Fibonacci');
  await captureState('glossary-no-match');
});
