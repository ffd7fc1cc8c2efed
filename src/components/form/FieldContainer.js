import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { translateFieldError } from '../../api/errors';
import { mergeClassNames } from '../../lib/classNames';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { useScrollToView } from '../ui/Screen';

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlertIcon} color="error" size={16} />
      <AppText variant="label" color="error" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

/**
 * `error` is a react-hook-form field error whose message is a field error code. A field without a
 * text input passes its controller's `ref`, so that the form scrolls to it when it is invalid.
 */
export function FieldContainer({ ref, label, hint, error, children }) {
  const viewRef = useRef(null);
  const scrollToView = useScrollToView();
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(viewRef.current) }));
  return (
    <View ref={viewRef} className="gap-1.5">
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      <FieldError message={error && translateFieldError(error.message)} />
      {Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

export function getInputClassName({ hasError, isFocused }) {
  return mergeClassNames(
    'min-h-control flex-row items-center gap-2 rounded-field border border-border bg-surface px-[15px]',
    isFocused && 'border-2 border-textPrimary px-3.5',
    hasError && 'border-2 border-error px-3.5',
  );
}
