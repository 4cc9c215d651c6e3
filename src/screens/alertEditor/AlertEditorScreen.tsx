import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { useLocale } from '../../components/LocaleProvider';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useToast } from '../../components/Toast';
import { findAlert, type AlertDraft } from '../../engine/alerts/alertEdits';
import { formatAlertTitle } from '../../format/alertText';
import type { StackScreenProps } from '../../navigation/routes';
import { addAlert, disableAlert, editAlert } from '../../state/actions/alertActions';
import { useStores } from '../../state/StoresProvider';
import { useAlertDeletion } from '../common/useAlertDeletion';
import { useEditorSubmission } from '../common/useEditorSubmission';
import { AlertFields } from './AlertFields';
import { AlertPreview } from './AlertPreview';
import { AlertStateBanner } from './AlertStateBanner';
import { useAlertForm } from './useAlertForm';

export function AlertEditorScreen({
  navigation,
  route: { params },
}: StackScreenProps<'AlertEditor'>): ReactNode {
  const stores = useStores();
  const locale = useLocale();
  const showToast = useToast();
  const deleteAlert = useAlertDeletion();
  // The alert at opening: a later save or deletion must not change the form while it closes.
  const [alert] = useState(() =>
    params?.alertId ? findAlert(stores.userData.getData(), params.alertId) : null,
  );
  const form = useAlertForm(alert, params);
  const { isSubmitting, errorMessage, submitChange, submitDraft } = useEditorSubmission(form);
  const saveLabel = alert && alert.state !== 'active' ? 'Save and turn on' : 'Save';

  async function saveDraft(draft: AlertDraft): Promise<void> {
    await (alert ? editAlert(stores, alert.id, draft) : addAlert(stores, draft));
    showToast({ message: `Alert set: ${formatAlertTitle(draft, locale)}` });
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={alert ? 'Edit alert' : 'New alert'}
          onClose={() => navigation.goBack()}
        />
      }
      footer={
        <>
          <FormError message={errorMessage} />
          <Button label={saveLabel} isBusy={isSubmitting} onPress={() => submitDraft(saveDraft)} />
        </>
      }
    >
      {alert && <AlertStateBanner alert={alert} />}
      <AlertFields
        form={form}
        onSelectInstrument={(instrumentId) => navigation.setParams({ instrumentId })}
        onAddInstrument={() => navigation.navigate('AddInstrument', { returnTo: 'AlertEditor' })}
      />
      <AlertPreview form={form} />
      {alert?.state === 'active' && (
        <Button
          label="Turn off"
          icon={BellOff}
          variant="secondary"
          onPress={() => submitChange(() => disableAlert(stores, alert.id))}
        />
      )}
      {alert && (
        <Button
          label="Delete alert"
          variant="destructiveLink"
          onPress={() => submitChange(() => deleteAlert(alert.id))}
        />
      )}
    </ScrollScreen>
  );
}
