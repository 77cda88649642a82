import { StyleSheet } from 'react-native';

import { CARD_GAP, SPACING } from '@/ui/theme/tokens';

export const cardStyles = StyleSheet.create({
  card: { marginTop: CARD_GAP, gap: SPACING.xs },
  /** A wrapping row with a label at one end and a value at the other. */
  spread: { justifyContent: 'space-between', columnGap: SPACING.md, rowGap: 2 },
});
