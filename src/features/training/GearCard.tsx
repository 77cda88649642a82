import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from '@/ui/content/Icon';
import { TripodGlyph } from '@/ui/content/TripodGlyph';
import { ListRow } from '@/ui/controls/ListRow';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { DividedList, ListCard } from '@/ui/layout/Card';
import { Column } from '@/ui/layout/Stack';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const GEAR = [
  {
    icon: TripodGlyph,
    name: 'Phone tripod',
    benefit: 'It holds the same angle for every set, so that your sets can be compared.',
  },
  {
    icon: Footprints,
    name: 'Flat, firm shoes',
    benefit: 'They give you a steady base for squats and deadlifts.',
  },
];

function GearTile({ icon }: { icon: Glyph }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
      <Icon icon={icon} size={24} strokeWidth={1.8} />
    </View>
  );
}

export function GearCard(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard style={styles.card}>
        <ListRow
          leading={<GearTile icon={TripodGlyph} />}
          title="Recommended gear"
          subtitle={GEAR.map(({ name }) => name).join(' · ')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <BottomSheet isVisible={isOpen} title="Recommended gear" onClose={() => setIsOpen(false)}>
        <Column>
          <DividedList>
            {GEAR.map(({ icon, name, benefit }) => (
              <ListRow
                key={name}
                leading={<GearTile icon={icon} />}
                title={name}
                subtitle={benefit}
              />
            ))}
          </DividedList>
        </Column>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
  },
});
