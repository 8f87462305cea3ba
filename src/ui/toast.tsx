import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { FADE_DURATION_MS, FLOATING_SHADOW } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { overlayStyles } from './overlayStyles';
import { useBottomOffset } from './useBottomOffset';

const DURATION_MS = 2600;
const LONG_DURATION_MS = 5000;

const TOAST_ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

export interface ToastContent {
  message: string;
  type?: keyof typeof TOAST_ICONS;
  action?: { label: string; onPress: () => void };
  /** Stays until the user closes it, a sheet opens or another toast replaces it. */
  isPersistent?: boolean;
}

export function showToast(content: ToastContent): void {
  const needsAttention = content.action !== undefined || content.type === 'error';
  Toast.show({
    type: 'message',
    props: content,
    autoHide: !content.isPersistent,
    visibilityTime: needsAttention ? LONG_DURATION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ message, type = 'success', action, isPersistent }: ToastContent) {
  return (
    <View className="w-full max-w-lg px-4">
      <View
        className="min-h-12 flex-row items-center gap-3 rounded-block bg-foreground px-4"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        {/* Beside two buttons, the icon would push the message onto a third line. */}
        {!isPersistent && <AppIcon name={TOAST_ICONS[type]} size={20} color="onFill" />}
        <AppText size="label" color="onFill" className="flex-1 py-3">
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            className="-me-2 min-h-11 justify-center px-2 active:opacity-60"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText size="label" weight="bold" color="onFill">
              {action.label}
            </AppText>
          </Pressable>
        )}
        {isPersistent && (
          <View className="-me-3 -ms-2">
            <IconButton icon="close" label="Dismiss" color="onFill" onPress={hideToast} />
          </View>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted, where a screen reader would still reach it.
  message: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null),
};

/** Goes outside the sheet provider, so that a toast shows above a sheet's backdrop. */
export function ToastHost() {
  const bottomOffset = useBottomOffset();
  const duration = useReducedMotion() ? 0 : FADE_DURATION_MS;
  return (
    <View
      className="absolute inset-x-0 top-0"
      style={[overlayStyles.passThrough, { bottom: bottomOffset }]}
    >
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration }}
      />
    </View>
  );
}
