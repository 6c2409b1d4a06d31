import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import { type Glyph, Icon } from '../ui/icon';
import { useIsWide } from '../ui/layout';
import type { TabName } from '../ui/route';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';
import { space } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

const GLYPHS: Record<TabName, Glyph> = {
  Home: House,
  Results: NotebookText,
  Universities: GraduationCap,
  Analysis: ChartLine,
  Settings,
};

/** A notebook's index tabs: along the foot of a phone, down the side of anything wider. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const wide = useIsWide();
  const clear = wide
    ? { paddingTop: insets.top + 52, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role="navigation" aria-label={t('tabs')} style={[wide ? styles.side : styles.foot, clear]}>
      <View role="tablist" style={!wide && styles.across}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as TabName}
            selected={index === state.index}
            wide={wide}
            onOpen={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  readonly name: TabName;
  readonly selected: boolean;
  readonly wide: boolean;
  readonly onOpen: (name: TabName) => void;
}

const TabButton = memo(function TabButton({ name, selected, wide, onOpen }: TabButtonProps): ReactElement {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const tone = selected ? 'accent' : 'pencil';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => onOpen(name)}
      style={[wide ? styles.sideTab : styles.footTab, selected && styles.selected]}
    >
      <Icon glyph={GLYPHS[name]} tone={tone} size={22} />
      <Text tone={tone} bold={selected} numberOfLines={1} maxFontSizeMultiplier={1.2} style={!wide && styles.footLabel}>
        {t(`tab.${name}`)}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  foot: { backgroundColor: colors.tint, borderTopWidth: 1, borderColor: colors.rule },
  side: { minWidth: 184, backgroundColor: colors.tint, borderRightWidth: 1, borderColor: colors.rule },
  across: { flexDirection: 'row' },
  footTab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minWidth: 52,
    alignItems: 'center',
    gap: 2,
    marginTop: -1,
    paddingVertical: 6,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  footLabel: { fontSize: 11, lineHeight: 16 },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.m,
    padding: space.l,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.page, borderColor: colors.accent },
}));
