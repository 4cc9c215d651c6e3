import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import type { StockKeyTestResult } from '../../state/actions/settingsActions';
import { describeError } from '../common/describeError';

export function TestResultBanner({ result }: { result: StockKeyTestResult }): ReactNode {
  switch (result.status) {
    case 'accepted':
      return (
        <Banner
          icon={CircleCheck}
          tone="gain"
          title="The key works"
          message="The stock data service accepted it."
        />
      );
    case 'rejected':
      return (
        <Banner
          icon={CircleX}
          tone="loss"
          title="The key was rejected"
          message="Check that it is complete and still active."
        />
      );
    case 'unverified':
      return (
        <Banner
          icon={CloudOff}
          title="Couldn’t test the key"
          message={describeError(result.error)}
        />
      );
  }
}
