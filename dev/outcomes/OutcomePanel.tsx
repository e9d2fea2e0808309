import axios from 'axios';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors, space } from '@/shared/config';

import { devAddresses } from '../addresses';
import { OUTCOME_OPTIONS, type OutcomeName, useOutcomeStore } from './outcomeStore';

const MODEL_OUTCOME_URL = `${devAddresses.imageModelUrl}/outcome`;
const HAS_STAND_IN_MODEL = devAddresses.imageModelUrl !== '';
const OUTCOME_NAMES = (Object.keys(OUTCOME_OPTIONS) as OutcomeName[]).filter(
  name => name !== 'model' || HAS_STAND_IN_MODEL,
);

type Props = { onApprovePendingOrders(): void };

/** The stand-in model is another process, so its outcome outlives a reload of the app. */
async function loadModelOutcome(): Promise<void> {
  if (HAS_STAND_IN_MODEL) {
    const response = await axios.get(MODEL_OUTCOME_URL);
    useOutcomeStore.setState({ model: response.data.outcome });
  }
}

async function forceOutcome(name: OutcomeName, outcome: string): Promise<void> {
  if (name === 'model') {
    await axios.put(MODEL_OUTCOME_URL, { outcome });
  }
  useOutcomeStore.setState({ [name]: outcome });
}

export function OutcomePanel({ onApprovePendingOrders }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const outcomes = useOutcomeStore();

  function togglePanel(): void {
    setIsOpen(!isOpen);
    void loadModelOutcome();
  }

  return (
    <View id="outcome-panel" style={styles.root}>
      <Pressable
        role="button"
        aria-label="Forced outcomes"
        aria-expanded={isOpen}
        hitSlop={space.sm}
        onPress={togglePanel}
        style={styles.tab}
      >
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
      {isOpen && (
        <View style={styles.panel}>
          {OUTCOME_NAMES.map(name => (
            <View key={name} role="radiogroup" aria-label={name} style={styles.group}>
              <Text style={styles.groupLabel}>{name}</Text>
              {OUTCOME_OPTIONS[name].map(outcome => (
                <Pressable
                  key={outcome}
                  role="radio"
                  aria-checked={outcomes[name] === outcome}
                  onPress={() => void forceOutcome(name, outcome)}
                  style={[styles.option, outcomes[name] === outcome && styles.selectedOption]}
                >
                  <Text style={styles.optionLabel}>{outcome}</Text>
                </Pressable>
              ))}
            </View>
          ))}
          <Pressable role="button" onPress={onApprovePendingOrders} style={styles.option}>
            <Text style={styles.optionLabel}>Approve pending orders</Text>
          </Pressable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    position: 'absolute',
    top: '20%',
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  tab: { paddingHorizontal: 3, paddingVertical: space.xs, backgroundColor: colors.credit, opacity: 0.8 },
  tabLabel: { color: colors.onLight, fontSize: 9, fontWeight: 'bold' },
  panel: {
    width: 290,
    gap: space.sm,
    padding: space.md,
    borderWidth: 2,
    borderColor: colors.credit,
    backgroundColor: colors.surfaceInset,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  groupLabel: { width: '100%', color: colors.textMuted, fontSize: 12 },
  option: {
    padding: space.xs,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selectedOption: { borderColor: colors.credit },
  optionLabel: { color: colors.text, fontSize: 13 },
});
