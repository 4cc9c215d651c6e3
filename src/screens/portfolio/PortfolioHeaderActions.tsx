import type { ReactNode } from 'react';

export function PortfolioHeaderActions(): ReactNode {
  return null;
}
