import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { Icon } from '@/ui/content/Icon';
import { ListRow } from '@/ui/controls/ListRow';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { DividedList } from '@/ui/layout/Card';
import type { SessionExercise } from '@/useCases/log/getActiveSession';
import { openFramingGuide, logNextSet } from './nextSet';

interface ExerciseMenuSheetProps {
  entry: SessionExercise;
  onClose(): void;
}

export function ExerciseMenuSheet({ entry, onClose }: ExerciseMenuSheetProps): ReactNode {
  const items = [
    { icon: Plus, title: 'Log another set', openScreen: () => logNextSet(entry) },
    {
      icon: Video,
      title: entry.cameraAngle ? 'Film from another angle' : 'Film a set',
      openScreen: () => openFramingGuide(entry),
    },
    {
      icon: Rotate3d,
      title: 'See the demonstration',
      openScreen: () => router.push(`/exercises/${entry.exerciseId}`),
    },
  ];
  return (
    <BottomSheet title={getProfileExercise(entry.exerciseId).name} onClose={onClose}>
      <View>
        <DividedList>
          {items.map(({ icon, title, openScreen }) => (
            <ListRow
              key={title}
              title={title}
              leading={<Icon icon={icon} />}
              onPress={() => {
                onClose();
                openScreen();
              }}
            />
          ))}
        </DividedList>
      </View>
    </BottomSheet>
  );
}
