import type { StockKeyState } from '../../state/stockKeyStore';

/** Returns the masked key, such as "••••7f3a", or the reason that there is none to show. */
export function formatStockKeyState(state: StockKeyState): string {
  switch (state.status) {
    case 'loading':
      return '';
    case 'absent':
      return 'Not set';
    case 'unreadable':
      return 'Can’t be read';
    case 'saved':
      return `••••${state.visibleSuffix}`;
  }
}
