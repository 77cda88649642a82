import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/components/Card';
import { CardPair } from '../../ui/components/CardPair';
import { Icon } from '../../ui/components/Icon';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { Text } from '../../ui/components/Text';
import { TripodGlyph } from '../../ui/components/TripodGlyph';
import { SPACING } from '../../ui/theme/tokens';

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
