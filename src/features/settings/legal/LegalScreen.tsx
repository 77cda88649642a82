import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Text } from '@/ui/content/Text';
import { NotFoundScreen } from '@/ui/feedback/NotFoundScreen';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { SPACING } from '@/ui/theme/tokens';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen(): ReactNode {
  const params = useLocalSearchParams();
  const document = LEGAL_DOCUMENTS.find(({ slug }) => slug === params.document);
  if (!document) return <NotFoundScreen />;
  return (
    <Screen header={<NavigationBar title={document.title} />}>
      {document.sections.map(({ heading, text }) => (
        <Fragment key={heading}>
          <SectionHeader title={heading} style={{ marginBottom: SPACING.xs }} />
          <Text color="textSecondary">{text}</Text>
        </Fragment>
      ))}
    </Screen>
  );
}
