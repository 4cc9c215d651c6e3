import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Banner } from '../Banner';
import { useAnnouncement } from '../useAnnouncement';

/** The failure of a whole form, shown next to its submit button. */
export function FormError({ message }: { message: string | null }): ReactNode {
  useAnnouncement(message);
  return message === null ? null : <Banner icon={CircleAlert} tone="loss" title={message} />;
}
