import { Alert } from 'react-native';

import { PAYMENT_CHOICES, type PaymentChoice, type PaymentPrompt } from './createFakeBilling';

const TITLE = 'Test store';
const BUTTON_LABELS: PaymentChoice[] = [...PAYMENT_CHOICES, 'Cancel'];

/** Android shows three buttons, so there a tap outside the alert cancels. */
export const promptOnDevice: PaymentPrompt = ({ id, price }) =>
  new Promise((resolve) => {
    const buttons = BUTTON_LABELS.map((text) => ({ text, onPress: () => resolve(text) }));
    Alert.alert(TITLE, `${id} for ${price}`, buttons, {
      cancelable: true,
      onDismiss: () => resolve('Cancel'),
    });
  });

export const promptInBrowser: PaymentPrompt = ({ id, price }) =>
  new Promise((resolve) => {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    dialog.ariaLabel = TITLE;
    dialog.style.cssText =
      'display: grid; gap: 8px; border: 0; border-radius: 12px; font: 16px system-ui';
    dialog.append(`${TITLE}: ${id} for ${price}`);
    for (const label of BUTTON_LABELS) {
      const button = dialog.appendChild(document.createElement('button'));
      button.textContent = label;
      button.style.cssText = 'min-height: 48px; font: inherit';
      button.onclick = () => dialog.close(label);
    }
    dialog.onclose = () => {
      dialog.remove();
      resolve(BUTTON_LABELS.find((label) => label === dialog.returnValue) ?? 'Cancel');
    };
    dialog.showModal();
  });
