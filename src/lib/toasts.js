import Toast from 'react-native-toast-message';

// Long enough for a slow reader.
const TOAST_DURATION_MS = 5000;

export function showSuccessToast(message) {
  Toast.show({ type: 'success', text1: message, visibilityTime: TOAST_DURATION_MS });
}

export function showErrorToast(message) {
  Toast.show({ type: 'error', text1: message, visibilityTime: TOAST_DURATION_MS });
}
