import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { usePalette } from '../../../hooks/usePalette';
import {
  CONNECTION_STEPS,
  type ConnectionStep,
} from '../../../otoscope/checkConnection';
import type { JSX } from 'react';

type StepStatus = 'waiting' | 'running' | 'passed';

const STEP_TITLES: Record<ConnectionStep, Record<StepStatus, string>> = {
  reach: {
    waiting: 'Reach the otoscope',
    running: 'Reaching the otoscope…',
    passed: 'Reached the otoscope',
  },
  identity: {
    waiting: 'Read its identity',
    running: 'Reading its identity…',
    passed: 'Read its identity',
  },
  frame: {
    waiting: 'Receive a picture',
    running: 'Waiting for a picture…',
    passed: 'Received a picture',
  },
};

function getStepStatus(stepIndex: number, passedCount: number): StepStatus {
  if (stepIndex === passedCount) {
    return 'running';
  }
  return stepIndex < passedCount ? 'passed' : 'waiting';
}

function StepMark({ status }: { status: StepStatus }): JSX.Element {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.mark}>
      {status === 'running' && <ActivityIndicator color={palette.accentText} />}
      {status === 'passed' && (
        <AppIcon name="check-circle" size={24} color={palette.secondaryText} />
      )}
      {status === 'waiting' && (
        <AppIcon name="circle-outline" size={24} color={palette.border} />
      )}
    </View>
  );
}

/** Without `runningStep`, every step has passed. */
export function ConnectionStepList({
  runningStep,
}: {
  runningStep?: ConnectionStep;
}): JSX.Element {
  const passedCount = runningStep
    ? CONNECTION_STEPS.indexOf(runningStep)
    : CONNECTION_STEPS.length;
  return (
    <ListGroup>
      {CONNECTION_STEPS.map((step, stepIndex) => {
        const status = getStepStatus(stepIndex, passedCount);
        return (
          <ListRow
            key={step}
            title={STEP_TITLES[step][status]}
            leading={<StepMark status={status} />}
          />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
