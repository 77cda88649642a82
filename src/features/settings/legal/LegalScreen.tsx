import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { NavigationBar } from '../../../ui/components/NavigationBar';
import { NotFoundScreen } from '../../../ui/components/NotFoundScreen';
import { Screen } from '../../../ui/components/Screen';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { Text } from '../../../ui/components/Text';
import { SPACING } from '../../../ui/theme/tokens';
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
