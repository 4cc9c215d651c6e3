import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

import { createFakeServices } from '../test/fakes/createFakeServices';
import { buildInstrument, buildPosition } from '../test/fixtures/userData';
import {
  advanceTime,
  openTab,
  PHONE_WINDOW,
  pressButton,
  pressElement,
  renderApp,
  resizeWindow,
  TABLET_WINDOW,
  typeText,
} from '../test/support/renderApp';

describe('the tabs', () => {
  test('start on Markets', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Markets tab' })).toBeSelected();
  });

  test('show their screen when pressed', async () => {
    await renderApp();

    await openTab('Settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('have no Overview on a phone', async () => {
    await renderApp();

    expect(screen.queryByRole('button', { name: 'Overview tab' })).toBeNull();
  });

  test('gain Overview and keep their selection when a split view widens', async () => {
    await renderApp();
    await openTab('Alerts');

    resizeWindow(TABLET_WINDOW);

    expect(screen.getByRole('button', { name: 'Overview tab' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Alerts tab' })).toBeSelected();
  });

  test('move from Overview to Markets when a split view narrows', async () => {
    await renderApp(createFakeServices(), TABLET_WINDOW);
    await openTab('Overview');

    resizeWindow(PHONE_WINDOW);

    expect(screen.getByRole('button', { name: 'Markets tab' })).toBeSelected();
  });
});

describe('a tap on a widget', () => {
  const WIDGET_URL = 'tenki://portfolio';

  const getPortfolioSegment = () => screen.getByRole('tab', { name: 'Portfolio' });

  function renderAppWithPosition() {
    return renderApp(
      createFakeServices({
        instruments: [buildInstrument('BTC/USDT')],
        positions: [buildPosition()],
      }),
    );
  }

  async function tapWidget() {
    act(() => DeviceEventEmitter.emit('url', { url: WIDGET_URL }));
    await advanceTime();
  }

  async function renderUnsavedForm() {
    await renderAppWithPosition();
    await pressElement('tab', 'Portfolio');
    await pressButton('Add position');
    await typeText('Quantity', '2');
  }

  beforeEach(() => {
    jest
      .mocked(Linking.addEventListener)
      .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
  });

  test('opens Portfolio from a slow cold start', async () => {
    jest
      .mocked(Linking.getInitialURL)
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, WIDGET_URL)));

    await renderAppWithPosition();
    await advanceTime(1000);

    expect(getPortfolioSegment()).toBeSelected();
  });

  test('opens Portfolio from a screen above another tab', async () => {
    await renderAppWithPosition();
    await openTab('Settings');
    await pressButton(/^Glossary/);

    await tapWidget();

    expect(getPortfolioSegment()).toBeSelected();
  });

  test('opens Portfolio again after the user switched back to Markets', async () => {
    await renderAppWithPosition();
    await tapWidget();
    await pressElement('tab', 'Markets');

    await tapWidget();

    expect(getPortfolioSegment()).toBeSelected();
  });

  test('closes an open sheet', async () => {
    await renderAppWithPosition();
    await pressButton(/^Sort/);

    await tapWidget();

    expect(screen.queryByRole('heading', { name: 'Sort by' })).toBeNull();
  });

  test('keeps an unsaved form when the user chooses to keep editing', async () => {
    await renderUnsavedForm();

    await tapWidget();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
  });

  test('opens Portfolio when the user discards an unsaved form', async () => {
    await renderUnsavedForm();

    await tapWidget();
    await pressButton('Discard');

    expect(getPortfolioSegment()).toBeSelected();
  });
});
