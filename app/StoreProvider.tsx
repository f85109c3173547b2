import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';

import { useServices } from '@/components/common/hooks/useServices';
import { chooseLanguage } from '@/domain/language';
import { getLocalizer } from '@/i18n/localizer';
import { type AppStore, loadStore, useAppSelector } from '@/store';

import { StartupFailure } from './StartupFailure';

function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = useAppSelector((state) => state.preferences.language);
  return <I18nextProvider i18n={getLocalizer(language).i18n}>{children}</I18nextProvider>;
}

/** Provides the Redux store once the saved preferences are read, and the language that they name. */
export function StoreProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    if (failure) return;
    loadStore(services).then(setStore, (error: unknown) => {
      services.crashReporter.reportError(error);
      setFailure({ error });
    });
  }, [failure, services]);

  if (failure) {
    return (
      <I18nextProvider i18n={getLocalizer(chooseLanguage(services.device.getLanguageCodes())).i18n}>
        <StartupFailure error={failure.error} onRetry={() => setFailure(null)} />
      </I18nextProvider>
    );
  }
  return (
    store && (
      <Provider store={store}>
        <LanguageProvider>{children}</LanguageProvider>
      </Provider>
    )
  );
}
