import { router, type Href } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import type { LocalDate } from '@/domain/localDate';
import { Icon, type Glyph } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { IconButton } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { DividedList } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import type { UpNext, WorkoutOption } from '@/useCases/routines/getUpNext';
import { formatOptionTotals, getOptionId, getRoutineId } from './workoutOptions';

const THUMBNAIL_SIZE = 44;

interface ChangeWorkoutSheetProps {
  options: UpNext;
  selectedId: string;
  today: LocalDate;
  onSelect(option: WorkoutOption): void;
  onStartEmpty(): void;
  onClose(): void;
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column style={styles.section}>
      <Text preset="overline" role="heading">
        {title}
      </Text>
      <DividedList>{children}</DividedList>
    </Column>
  );
}

function ActionIcon({ icon }: { icon: Glyph }): ReactNode {
  return (
    <Column align="center" style={{ width: THUMBNAIL_SIZE }}>
      <Icon icon={icon} />
    </Column>
  );
}

export function ChangeWorkoutSheet(props: ChangeWorkoutSheetProps): ReactNode {
  const { options, selectedId, today, onSelect, onStartEmpty, onClose } = props;

  function openRoute(href: Href): void {
    onClose();
    router.push(href);
  }

  function renderOption(option: WorkoutOption): ReactNode {
    const { name, exercises, lastDate } = option;
    const routineId = getRoutineId(option);
    const isSelected = getOptionId(option) === selectedId;
    const dateText = lastDate ? formatRelativeDate(lastDate, today) : 'Not done yet';
    return (
      <Row key={getOptionId(option)} gap={SPACING.sm}>
        <Pressable
          role="radio"
          aria-checked={isSelected}
          onPress={() => onSelect(option)}
          style={styles.option}
        >
          <ListRow
            leading={
              exercises[0] && <ExerciseThumbnail exercise={exercises[0]} size={THUMBNAIL_SIZE} />
            }
            title={name}
            subtitle={`${formatOptionTotals(option)} · ${dateText}`}
            trailing={isSelected && <Icon icon={Check} color="accent" />}
          />
        </Pressable>
        {routineId !== null && (
          <IconButton
            label={`Edit ${name}`}
            icon={Pencil}
            onPress={() => openRoute({ pathname: '/routine', params: { routineId } })}
          />
        )}
      </Row>
    );
  }

  return (
    <BottomSheet title="Choose a workout" onClose={onClose}>
      <Column>
        <Section title="Routines">
          {options.routines.map(renderOption)}
          <ListRow
            leading={<ActionIcon icon={ListPlus} />}
            title="New routine"
            onPress={() => openRoute('/routine')}
          />
        </Section>
        <Section title="No plan">
          <ListRow
            leading={<ActionIcon icon={Play} />}
            title="Empty workout"
            onPress={onStartEmpty}
          />
          <ListRow
            leading={<ActionIcon icon={Clapperboard} />}
            title="Analyse a video"
            onPress={() => openRoute('/import')}
          />
        </Section>
        {options.pastWorkouts.length > 0 && (
          <Section title="Repeat a workout">{options.pastWorkouts.map(renderOption)}</Section>
        )}
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.md },
  option: { flex: 1 },
});
