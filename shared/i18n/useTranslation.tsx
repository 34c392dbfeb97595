import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the app's one call.
import { I18nextProvider, useTranslation as useI18next } from 'react-i18next';
import { i18n } from './i18n';

interface Translation {
  t: typeof i18n.t;
  i18n: typeof i18n;
}

const TranslationContext = createContext<Translation>({ t: i18n.t, i18n });

/** Each call of react-i18next's hook copies the instance and subscribes to it, so the app shares one. */
export function TranslationProvider({ children }: PropsWithChildren): ReactNode {
  const translation = useI18next(undefined, { i18n });
  return (
    <I18nextProvider i18n={i18n}>
      <TranslationContext value={translation}>{children}</TranslationContext>
    </I18nextProvider>
  );
}

/** Returns `t` and `i18n`, and re-renders when the language changes. */
export function useTranslation(): Translation {
  return use(TranslationContext);
}
