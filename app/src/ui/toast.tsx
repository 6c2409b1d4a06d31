import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { useTranslation } from '../i18n/use-translation';
import { Button, IconButton } from './button';
import { Text } from './text';
import { themedStyles } from './theme';
import { space } from './tokens';

interface Toast {
  readonly message: string;
  /** An error stays until it is closed. */
  readonly error?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const useToast = create<{ toast: Toast | null; shownAt: number }>(() => ({ toast: null, shownAt: 0 }));

export const hideToast = (): void => useToast.setState({ toast: null });

export function showToast(toast: Toast): void {
  useToast.setState({ toast, shownAt: performance.now() });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideErrorToast(): void {
  if (useToast.getState().toast?.error) hideToast();
}

export function hideToastSaying(message: string): void {
  if (useToast.getState().toast?.message === message) hideToast();
}

/** Takes its own room at the foot of the screen in front, so it never covers a control. */
export function ToastBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { toast, shownAt } = useToast();

  useEffect(() => {
    if (!toast || toast.error) return;
    // Each screen has its own bar. Counted afresh on each, an Undo would follow the student long after its cause.
    const timer = setTimeout(hideToast, shownAt + (toast.action ? 15_000 : 4000) - performance.now());
    return () => clearTimeout(timer);
  }, [toast, shownAt]);

  if (!toast) return null;
  const act = (): void => {
    hideToast();
    toast.action?.onPress();
  };
  return (
    <View style={[styles.bar, toast.error && styles.error]}>
      <Text role={toast.error ? 'alert' : 'status'} tone={toast.error ? 'danger' : 'ink'} style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && <Button kind="plain" label={toast.action.label} onPress={act} />}
      <IconButton label={t('dismiss')} icon={X} tone="pencil" onPress={hideToast} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.l,
    backgroundColor: colors.tint,
    borderTopWidth: 1.5,
    borderColor: colors.accent,
  },
  error: { borderColor: colors.danger },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: space.s },
}));
