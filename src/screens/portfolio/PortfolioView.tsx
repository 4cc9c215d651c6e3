import type { ReactNode } from 'react';

export function PortfolioView(): ReactNode {
  return null;
}
