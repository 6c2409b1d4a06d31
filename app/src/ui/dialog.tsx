import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, type ModalProps, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/use-translation';
import { recoverFocus } from '../platform/move-focus';
import { Button, IconButton } from './button';
import { Text } from './text';
import { themedStyles } from './theme';
import { RADIUS, space } from './tokens';

interface DialogProps {
  readonly title: string;
  /** Also called by Escape and by Android's Back. */
  readonly onClose: () => void;
  readonly footer?: ReactNode;
  readonly children?: ReactNode;
}

// Left to its default, a dialog turns an iPhone that is held sideways back to portrait.
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** Open while it is rendered. */
export function Dialog({ title, onClose, footer, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Modal loses track of its opener when a field inside takes the focus first.
  useEffect(() => recoverFocus, []);
  return (
    <Modal
      supportedOrientations={ORIENTATIONS}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.sheet, { marginTop: insets.top + space.l, marginBottom: insets.bottom + space.l }]}>
          <View style={styles.titleLine}>
            <Text role="heading" aria-level={2} size="title" bold style={styles.title}>
              {title}
            </Text>
            <IconButton label={t('close')} icon={X} tone="pencil" onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly destructive?: boolean;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

export function Confirm({ title, message, confirmLabel, destructive, onConfirm, onClose }: ConfirmProps): ReactElement {
  const { t } = useTranslation();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  const footer = (
    <>
      <Button grow label={t('cancel')} onPress={onClose} />
      <Button grow kind={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={confirm} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'center', paddingHorizontal: space.m, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.l },
  title: { flex: 1 },
  content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.l },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
