import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(type, text1, visibilityTime) {
  Toast.show({ type, text1, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text1);
}

export const showDone = message => show('success', message, 2000);

export const showFailure = failure => show('error', failure.message, 6000);

/** Waits for a change, and says how it went. True when it worked. */
export async function announce(change, doneMessage) {
  try {
    await change;
  } catch (failure) {
    showFailure(failure);
    return false;
  }

  if (doneMessage) showDone(doneMessage);
  return true;
}
