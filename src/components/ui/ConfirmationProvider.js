import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import tokens from '../../theme/tokens.json';
import { AppText } from './AppText';
import { Button } from './Button';

const ConfirmationContext = createContext(null);
const DIALOG_STYLE = { margin: 24, maxHeight: '90%', borderRadius: tokens.radius.card };

export function ConfirmationProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function resolveRequest(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Portal>
          {/* Paper's Dialog wraps this component, but its backdrop label cannot be translated. */}
          <Modal
            visible
            overlayAccessibilityLabel={t('common.close')}
            contentContainerStyle={DIALOG_STYLE}
            onDismiss={() => resolveRequest(false)}
          >
            <ScrollView className="rounded-card bg-surface" contentContainerClassName="gap-2 p-6">
              <AppText role="heading" variant="heading">
                {request.title}
              </AppText>
              <AppText color="textSecondary" className="mb-3">
                {request.message}
              </AppText>
              <Button
                label={request.confirmLabel}
                tone={request.isDestructive ? 'error' : 'accent'}
                onPress={() => resolveRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? t('common.cancel')}
                tone="muted"
                onPress={() => resolveRequest(false)}
              />
            </ScrollView>
          </Modal>
        </Portal>
      )}
    </ConfirmationContext>
  );
}

/**
 * Returns `requestConfirmation({title, message, confirmLabel, cancelLabel, isDestructive})`, which
 * resolves to true if the member confirms.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
