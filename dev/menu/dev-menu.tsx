import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time/iso-date-time';
import { radii } from '@presentation/base/theme/metrics';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { Section } from '@presentation/base/widgets/layout/section';
import { Row } from '@presentation/base/widgets/layout/stack';

import type { DevEnvironment } from '../create-dev-environment';
import {
  BILLING_BEHAVIORS,
  LOCATION_BEHAVIORS,
  NETWORK_BEHAVIORS,
  waitMs,
  type FakeBehavior,
} from '../fakes/fake-behavior';
import { createSampleData } from '../sample-data/create-sample-data';
import { storeSampleData } from '../sample-data/store-sample-data';
import { DevPanel } from './dev-panel';

const CLOCK_STEPS_MS = {
  '+30 s': 30 * SECOND_MS,
  '+1 min': MINUTE_MS,
  '+4 min': 4 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+7 h': 7 * HOUR_MS,
};
/** A browser's storage holds about 5,000 logs. */
const SAMPLE_LOG_COUNTS = [48, 4000];

interface DevMenuProps {
  environment: DevEnvironment;
  /** Unmounts the app, runs `task`, and launches the app again. */
  relaunchAfter: (task: () => Promise<unknown>) => Promise<void>;
}

function ButtonSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <Row canWrap>{children}</Row>
    </Section>
  );
}

function DevActions({ environment: { behavior, services, tipBilling }, relaunchAfter }: DevMenuProps): ReactElement {
  const state = useStore(behavior);

  const renderAction = (label: string, onPress: () => unknown, isSelected = false): ReactElement => (
    <Button
      key={label}
      isSmall
      variant={isSelected ? 'filled' : 'outlined'}
      label={label}
      onPress={() => void onPress()}
    />
  );
  const renderChoices = <Name extends 'network' | 'location' | 'billing'>(
    name: Name,
    values: readonly FakeBehavior[Name][],
  ): ReactElement[] =>
    values.map((value) => renderAction(value, () => behavior.setState({ [name]: value }), state[name] === value));
  const loadSampleData = (logCount: number): Promise<void> =>
    relaunchAfter(() => storeSampleData(services, createSampleData(logCount, services.clock.getNow())));

  return (
    <>
      <ButtonSection title={`Clock, ${Math.round(state.clockOffsetMs / MINUTE_MS)} min ahead`}>
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) =>
          renderAction(label, () => behavior.setState({ clockOffsetMs: state.clockOffsetMs + stepMs })),
        )}
        {renderAction('Real time', () => behavior.setState({ clockOffsetMs: 0 }))}
      </ButtonSection>
      <ButtonSection title="App">
        {SAMPLE_LOG_COUNTS.map((logCount) =>
          renderAction(`Load ${logCount} sample roasts`, () => loadSampleData(logCount)),
        )}
        {renderAction('Relaunch', () => relaunchAfter(() => waitMs(0)))}
      </ButtonSection>
      <ButtonSection title="Weather service">{renderChoices('network', NETWORK_BEHAVIORS)}</ButtonSection>
      <ButtonSection title="Location">{renderChoices('location', LOCATION_BEHAVIORS)}</ButtonSection>
      <ButtonSection title="Store billing">
        {renderChoices('billing', BILLING_BEHAVIORS)}
        {renderAction('Approve pending purchases', tipBilling.approvePendingPurchases)}
      </ButtonSection>
    </>
  );
}

/** Opens from a thin handle in the right margin of every screen. */
export function DevMenu({ environment, relaunchAfter }: DevMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function closeAndRelaunch(task: () => Promise<unknown>): Promise<void> {
    setIsOpen(false);
    return relaunchAfter(task);
  }

  return (
    <>
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={styles.handle} />
      </Touchable>
      {isOpen && (
        <DevPanel title="Dev menu" onClose={() => setIsOpen(false)}>
          <DevActions environment={environment} relaunchAfter={closeAndRelaunch} />
        </DevPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    right: 0,
    top: '42%',
    width: 16,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 4, height: 40, borderRadius: radii.pill, backgroundColor: '#94806F80' },
});
