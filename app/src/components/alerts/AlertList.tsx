import type { AlertState } from '@caregiver-alerts/contract';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import {
  FlatList,
  type FlatListProps,
  type ScaledSize,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { activityWanted } from '../../navigation/container';
import type { Fold } from '../../utils/foldAlerts';
import { listContentStyle } from '../common';
import { AlertRow, type RowFit } from './AlertRow';
import { SectionHead } from './SectionHead';
import { TapShield, type TapShieldHandle } from './TapShield';

const fitFor = ({ width, fontScale }: ScaledSize): RowFit => {
  const room = width / fontScale;
  if (room < 300) return 'stacked';
  return room < 360 ? 'compact' : 'roomy';
};

type Line = Fold | { state: AlertState; count: number };

interface AlertListProps extends Pick<
  FlatListProps<Line>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshControl' | 'contentContainerStyle'
> {
  sections: Record<AlertState, Fold[]>;
  /** The sections to list. One with no alerts is left out. */
  states: readonly AlertState[];
  /** False where the section's head is pinned above the list. */
  heads?: boolean;
  concealed?: boolean;
}

export const countPresses = (folds: readonly Fold[]): number =>
  folds.reduce((sum, fold) => sum + fold.length, 0);

// The state is in the key so that a row's busy Take does not follow it into another section.
const keyOf = (line: Line) => ('state' in line ? line.state : `${line[0].state} ${line[0].id}`);

export const AlertList = ({
  sections,
  states,
  heads = true,
  concealed,
  contentContainerStyle = listContentStyle,
  ...list
}: AlertListProps): ReactElement => {
  const fit = fitFor(useWindowDimensions());
  const shield = useRef<TapShieldHandle>(null);
  const raiseShield = useCallback(() => shield.current?.raise(), []);

  const scroller = useRef<FlatList<Line>>(null);
  useEffect(
    () =>
      activityWanted.listen(() => scroller.current?.scrollToOffset({ offset: 0, animated: false })),
    [],
  );

  const lines = useMemo(
    () =>
      states.flatMap((state): Line[] => {
        const folds = sections[state];
        return heads && folds.length > 0
          ? [{ state, count: countPresses(folds) }, ...folds]
          : folds;
      }),
    [sections, states, heads],
  );

  const drawLine = useCallback(
    ({ item }: { item: Line }) =>
      'state' in item ? (
        <SectionHead {...item} />
      ) : (
        <AlertRow fold={item} concealed={concealed} fit={fit} onTakePressed={raiseShield} />
      ),
    [concealed, fit, raiseShield],
  );

  return (
    <View style={styles.fill}>
      <FlatList
        {...list}
        ref={scroller}
        tabIndex={0}
        data={lines}
        keyExtractor={keyOf}
        renderItem={drawLine}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={3}
        contentContainerStyle={contentContainerStyle}
      />
      <TapShield ref={shield} />
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
