import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from './AppText';
import { Button } from './Button';

const ConfirmationContext = createContext(null);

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
          <Dialog visible onDismiss={() => resolveRequest(false)} style={{ maxHeight: '90%' }}>
            <ScrollView contentContainerClassName="gap-2 px-6 pb-6">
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
          </Dialog>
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
