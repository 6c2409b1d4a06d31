import i18next, { type FlatNamespace, type TFunction } from 'i18next';
import { useLanguage } from './language';

type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];

export interface Translator<N extends Namespaces> {
  readonly t: TFunction<N>;
}

type Translate = (key: string, options?: object) => string;

const translators = new Map<string, { readonly t: Translate }>();

/** Most texts have nothing to fill in, and each of those is looked up once. */
function createTranslate(language: string, namespace: FlatNamespace): Translate {
  const translate = i18next.getFixedT(language, namespace) as Translate;
  const plain: Record<string, string> = Object.create(null);
  return (key, options) => {
    if (options) return translate(key, options);
    plain[key] ??= translate(key);
    return plain[key];
  };
}

/**
 * Keys are those of the first namespace, or `other:key` for the rest. Every row of a list calls this, so callers share
 * one translator: react-i18next's hook copies the whole of i18next for each, a tenth of the cost of opening a screen.
 */
export function useTranslation<const N extends Namespaces = 'common'>(namespaces?: N): Translator<N> {
  const language = useLanguage();
  const first: FlatNamespace = (typeof namespaces === 'string' ? namespaces : namespaces?.[0]) ?? 'common';
  const name = `${language} ${first}`;
  if (!translators.has(name)) translators.set(name, { t: createTranslate(language, first) });
  return translators.get(name) as Translator<N>;
}
