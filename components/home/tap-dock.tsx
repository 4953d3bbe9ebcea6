import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PINNED_FONT_SCALE, SPACE } from '@/constants/theme';
import type { TapKind } from '@/contract/records';
import { useUnsentMessage } from '@/hooks/home/use-unsent-message';
import { pulse } from '@/services/alerts/feedback';
import { tapLeft } from '@/store/alerts/arrivals';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOwnStatus } from '@/store/space/space';
import { selectRestUntil, sendTap } from '@/store/space/taps';

import { Confetti } from './confetti';
import { DockTile } from './dock-tile';
import { KindPicker } from './kind-picker';
import { TapButton } from './tap-button';
import { RestState, TapState } from './tap-state';

const STAGE_HEIGHT = { min: 116, shareOfWindow: 0.19, max: 330 };

type Props = { celebrating: string | null; onTapped: () => void };

/** The tap button and its state, above the ways to a status and a message. It takes what room the cards leave. */
export function TapDock({ celebrating, onTapped }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const restUntil = useAppSelector(selectRestUntil);
  const status = useAppSelector(selectOwnStatus);
  const unsentMessage = useUnsentMessage();
  const [picking, setPicking] = useState(false);
  const minHeight = Math.max(STAGE_HEIGHT.min, Math.round(useWindowDimensions().height * STAGE_HEIGHT.shareOfWindow));

  function tap(kind: TapKind): void {
    setPicking(false);
    if (!dispatch(sendTap(kind))) return;
    dispatch(tapLeft(kind));
    onTapped();
  }

  function openPicker(): void {
    pulse();
    setPicking(true);
  }

  return (
    <View style={styles.dock}>
      <View style={[styles.stage, { minHeight }]}>
        <View style={styles.centre}>
          {celebrating && <Confetti key={celebrating} />}
          <TapButton resting={restUntil !== null} onTap={tap} onHold={openPicker} />
        </View>
      </View>
      {restUntil === null ? <TapState /> : <RestState until={restUntil} />}
      <View style={styles.row}>
        <DockTile
          icon="happy-outline"
          emoji={status?.emoji}
          caption={t('home.actions.status')}
          label={
            status
              ? t('home.actions.yourStatus', { emoji: status.emoji, message: status.message })
              : t('home.actions.setStatus')
          }
          pending={status?.pending}
          onPress={() => navigate('StatusEditor')}
        />
        <Touchable
          aria-label={t('home.tap.moreLabel')}
          disabled={restUntil !== null}
          onPress={openPicker}
          style={styles.more}
        >
          <Text variant="hint" tone="quiet" centered maxFontSizeMultiplier={PINNED_FONT_SCALE} style={styles.moreLabel}>
            {t('home.tap.more')}
          </Text>
          <Icon name="chevron-up" size={14} tone="quiet" />
        </Touchable>
        <DockTile
          icon="chatbubble-outline"
          caption={t('home.actions.message')}
          pending={unsentMessage}
          onPress={() => navigate('MessageComposer')}
        />
      </View>
      {picking && <KindPicker onChoose={tap} onDismiss={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexGrow: 1, paddingHorizontal: SPACE.lg },
  stage: { flexGrow: 1 },
  // Out of the flow, so that the button's size never feeds back into the stage's.
  centre: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '100%',
    maxHeight: STAGE_HEIGHT.max,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: 2 },
  more: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  moreLabel: { flexShrink: 1 },
});
