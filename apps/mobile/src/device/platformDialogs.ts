import { Alert } from 'react-native';
import type { Dialogs } from '../ui/screenServices';

export const platformDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const decline = (): void => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: decline },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: decline },
      );
    }),

  alert: ({ title, message, closeLabel }) =>
    Alert.alert(title, message, [{ text: closeLabel }], { cancelable: true }),
};
