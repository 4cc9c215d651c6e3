import type { Services } from '../../services';
import type { CoinLogos } from '../../widget/coinLogos';

export interface WidgetDependencies extends Pick<Services, 'storage' | 'locale' | 'logError'> {
  coinLogos: CoinLogos;
}
