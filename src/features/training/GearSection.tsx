import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { TripodGlyph } from '@/ui/content/TripodGlyph';
import { Card } from '@/ui/layout/Card';
import { CardPair } from '@/ui/layout/CardPair';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { SPACING } from '@/ui/theme/tokens';

const GEAR = [
  { icon: TripodGlyph, name: 'Phone tripod', benefit: 'The same angle for every set' },
  { icon: Footprints, name: 'Flat, firm shoes', benefit: 'A steady base for squats' },
];

export function GearSection(): ReactNode {
  return (
    <>
      <SectionHeader title="Recommended gear" />
      <CardPair>
        {GEAR.map(({ icon, name, benefit }) => (
          <Card key={name} style={styles.card}>
            <Icon icon={icon} size={24} strokeWidth={1.8} />
            <Text preset="label" style={styles.name}>
              {name}
            </Text>
            <Text preset="caption">{benefit}</Text>
          </Card>
        ))}
      </CardPair>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  name: { marginTop: SPACING.md },
});
