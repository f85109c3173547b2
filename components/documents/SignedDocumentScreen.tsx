import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { IllustrationName } from '@/components/common/illustrations';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useProfile } from '@/components/settings/queries';

import { DocumentButton } from './DocumentButton';
import { DocumentLanguageField } from './DocumentLanguageField';
import type { DocumentExport } from './useDocumentExport';

interface SignedDocumentScreenProps {
  title: string;
  illustration: IllustrationName;
  heading: string;
  message: string;
  notice: string;
  documentExport: DocumentExport;
}

/** Prints or shares a document that the owner signs, and prompts for the profile details that it names. */
export function SignedDocumentScreen({
  title,
  illustration,
  heading,
  message,
  notice,
  documentExport,
}: SignedDocumentScreenProps): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { data: profile } = useProfile();
  const isProfileIncomplete = profile && !(profile.ownerName && profile.address);
  const footer = (
    <>
      <DocumentButton documentExport={documentExport} destination="printer" />
      <DocumentButton documentExport={documentExport} destination="shareSheet" />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollBody>
        <EmptyState isCompact illustration={illustration} title={heading} message={message} />
        <DocumentLanguageField documentExport={documentExport} />
        {isProfileIncomplete && (
          <Banner
            tone="warning"
            message={t('documents.incompleteProfile')}
            action={{ label: t('common.add'), onPress: () => navigation.navigate('ProfileForm') }}
          />
        )}
        <Banner message={notice} />
      </ScrollBody>
    </Screen>
  );
}
