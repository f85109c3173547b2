import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/common/ChipGroup';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { DocumentExport } from '@/components/documents/useDocumentExport';
import { LANGUAGE_NAMES } from '@/components/settings/languageNames';
import { TRANSLATED_LANGUAGES } from '@/i18n/translations';

const LANGUAGE_OPTIONS = TRANSLATED_LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value].native,
}));

export function DocumentLanguageField({ documentExport }: { documentExport: DocumentExport }): ReactElement {
  const { t } = useLocalizer();
  return (
    <FieldFrame label={t('documents.language')}>
      <ChipGroup
        options={LANGUAGE_OPTIONS}
        value={documentExport.language}
        onChange={documentExport.setLanguage}
      />
    </FieldFrame>
  );
}
