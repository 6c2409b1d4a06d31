import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactElement, type ReactNode, type Ref, useContext, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/use-translation';
import { Box } from '../platform/elements';
import { announcePage } from '../platform/page';
import { scaled } from '../platform/typeface';
import { IconButton } from './button';
import { useIsWide } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { ToastBar } from './toast';
import { space } from './tokens';
import { useInFront } from './use-in-front';

/** True inside one of the five tabs, which have no Back and stand above the tab bar. */
export const InTabContext = createContext(false);

interface ScreenProps {
  readonly title: string;
  /** Icon buttons or a plain button at the end of the title bar. */
  readonly actions?: ReactNode;
  /** Stays in view under the title while the rest scrolls. Keep it short. */
  readonly pinned?: ReactNode;
  /** Stays in view above the keyboard: the main action. */
  readonly footer?: ReactNode;
  /** Lets the content use a tablet's width, for `Columns`, graphs and tables. */
  readonly wide?: boolean;
  /** The child is a list that scrolls by itself. Give it `useScrollProps`. */
  readonly list?: boolean;
  readonly scrollRef?: Ref<ScrollView>;
  /** Replaces going back in the navigator. */
  readonly onBack?: () => void;
  readonly children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, actions, pinned, footer, wide = false, list, scrollRef, onBack, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const inTab = useContext(InTabContext);
  const tabsAtSide = useIsWide();
  const scrollProps = useScrollProps(wide);
  const column = wide ? styles.wideColumn : styles.column;
  const goBack = onBack ?? (navigation && !inTab ? navigation.goBack : undefined);
  const clear = {
    paddingTop: insets.top,
    paddingBottom: inTab && !tabsAtSide ? 0 : insets.bottom,
    paddingLeft: inTab && tabsAtSide ? 0 : insets.left,
    paddingRight: insets.right,
  };

  return (
    <Box role="main" style={[styles.page, clear]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <Box style={styles.titleBar}>
          <Box style={[column, styles.titleLine, goBack && styles.afterBack]}>
            {goBack && <IconButton label={t('back')} icon={ChevronLeft} onPress={() => goBack()} />}
            <Text
              role="heading"
              aria-level={1}
              size={inTab ? 'heading' : 'title'}
              bold
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {actions}
          </Box>
        </Box>
        {pinned && (
          <Box style={styles.pinned}>
            <Box style={column}>{pinned}</Box>
          </Box>
        )}
        {list ? (
          children
        ) : (
          <ScrollView ref={scrollRef} {...scrollProps}>
            <Box style={styles.sections}>{children}</Box>
          </ScrollView>
        )}
        <WhileInFront title={title} />
        {footer && (
          <Box style={styles.footer}>
            <Box style={[column, styles.footerLine]}>{footer}</Box>
          </Box>
        )}
      </KeyboardAvoidingView>
    </Box>
  );
}

function WhileInFront({ title }: { readonly title: string }): ReactElement | null {
  const { t } = useTranslation();
  const inFront = useInFront();
  useEffect(() => {
    if (inFront) announcePage(`${title} · ${t('appName')}`);
  }, [inFront, title, t]);
  return inFront ? <ToastBar /> : null;
}

/** What a screen's ScrollView or FlatList needs to sit in the page's column. */
export function useScrollProps(wide = false): ScrollViewProps {
  const styles = useStyles();
  return {
    contentContainerStyle: [wide ? styles.wideColumn : styles.column, styles.content],
    keyboardShouldPersistTaps: 'handled',
    // A page of plain text has no control to tab to, and must still scroll by keyboard.
    tabIndex: 0,
  };
}

const COLUMN = { width: '100%', alignSelf: 'center', paddingHorizontal: space.l } as const;

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { ...COLUMN, maxWidth: 720 },
  wideColumn: { ...COLUMN, maxWidth: 1120 },
  titleBar: { borderBottomWidth: 1, borderColor: colors.rule },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: 52,
    paddingRight: space.s,
  },
  afterBack: { paddingLeft: space.xs },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: scaled(72), minWidth: 0 },
  pinned: { backgroundColor: colors.tint, borderBottomWidth: 1, borderColor: colors.rule },
  content: { paddingTop: space.l, paddingBottom: space.xxl },
  sections: { gap: space.xl },
  footer: { borderTopWidth: 1, borderColor: colors.rule },
  footerLine: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, paddingVertical: space.s },
}));
