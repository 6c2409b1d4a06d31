import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { setAppearance } from '../../ui/appearance';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';

/** The narrow page of the screens before sign-in. Settings is out of reach there, so it carries the language. */
export function AccountPage({
  title,
  children,
}: {
  readonly title?: string;
  readonly children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const other = useLanguage() === 'ja' ? 'en' : 'ja';
  const switchLanguage = (
    <Button
      kind="plain"
      label={other === 'ja' ? '日本語' : 'English'}
      onPress={() => setAppearance({ language: other })}
    />
  );
  return (
    <Screen title={title ?? t('appName')} actions={switchLanguage}>
      <Stack gap="xl" style={styles.narrow}>
        {children}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ narrow: { width: '100%', maxWidth: 440, alignSelf: 'center' } });
