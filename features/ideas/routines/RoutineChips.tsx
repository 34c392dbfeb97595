import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Routine } from '@/domain/habits/routines';
import { CategorySymbol } from '@/shared/components/CategorySymbol';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { useRoutinePosting } from './useRoutinePosting';
import { useRoutines } from './useRoutines';

/** The Today card's row of routines. A tap posts one. */
export function RoutineChips(): ReactNode {
  const { data: routines = [] } = useRoutines();
  if (routines.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="border-t border-border"
      contentContainerClassName="gap-2 px-3.5 py-1"
    >
      {routines.map((routine) => (
        <RoutineChip key={routine.id} routine={routine} />
      ))}
    </ScrollView>
  );
}

function RoutineChip({ routine }: { routine: Routine }): ReactNode {
  const { category, text, audience } = routine;
  const { background } = useCategoryColors(category);
  const { isPostedToday, accessibilityLabel, postRoutine, dialog } = useRoutinePosting(routine);

  return (
    <View>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={postRoutine}
        className="min-h-11 justify-center"
      >
        <View
          className="min-h-9 flex-row items-center gap-1.5 rounded-full pl-2.5 pr-1.5"
          style={{ backgroundColor: background }}
        >
          <CategorySymbol category={category} size={22} />
          <Typography variant="label" numberOfLines={1} className="max-w-40">
            {text}
          </Typography>
          {audience === 'private' && <Icon name="lock-closed" size={13} color="text-muted" />}
          <Icon
            name={isPostedToday ? 'checkmark-circle' : 'add-circle'}
            size={24}
            color={isPostedToday ? 'success' : 'primary'}
          />
        </View>
      </Touchable>
      {dialog}
    </View>
  );
}
