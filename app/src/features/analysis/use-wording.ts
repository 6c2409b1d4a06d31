import { hiddenNames, TYPED_NAMES } from '@grade/domain/progress/share-names';
import type { Library } from '@grade/domain/records/library';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { useScheme } from '../../ui/theme';
import { NAMESPACES, standIns, type Wording } from './wording';

/** Given a library, it hides the names of that library's universities. */
export function useWording(hideNamesOf?: Library): Wording {
  const { t } = useTranslation(NAMESPACES);
  const language = useLanguage();
  const scheme = useScheme();
  return useMemo(
    () => ({ t, language, scheme, names: hideNamesOf ? hiddenNames(hideNamesOf, standIns(t)) : TYPED_NAMES }),
    [t, language, scheme, hideNamesOf],
  );
}
