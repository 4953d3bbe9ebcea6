import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import type { TapKind } from '@/contract/records';
import { pulse } from '@/services/alerts/feedback';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/account/session';
import { selectRestUntil, sendTap } from '@/store/space/taps';

import { KindPicker } from './kind-picker';
import { Shortcut } from './shortcut';
import { TapButton } from './tap-button';
import { RestState, TapState } from './tap-state';

const BUTTON_SIZE = { min: 96, max: 208 };
/** The share of the stage's height that the button takes; its halos fill the rest. */
const BUTTON_SHARE = 0.74;
const MIN_STAGE_HEIGHT = BUTTON_SIZE.min / BUTTON_SHARE;

/** The tap button and its state, between the ways to a status and a message. It takes what room the cards leave. */
export function TapDock(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const restUntil = useAppSelector(selectRestUntil);
  const status = useAppSelector((state) => selectUser(state)?.status);
  const [picking, setPicking] = useState(false);
  const [stageHeight, setStageHeight] = useState(MIN_STAGE_HEIGHT);

  function tap(kind: TapKind): void {
    setPicking(false);
    dispatch(sendTap(kind));
  }

  function openPicker(): void {
    pulse();
    setPicking(true);
  }

  return (
    <View style={styles.dock}>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent }) => setStageHeight(Math.max(nativeEvent.layout.height, MIN_STAGE_HEIGHT))}
      >
        <View style={styles.centre}>
          <TapButton
            size={Math.round(Math.min(stageHeight * BUTTON_SHARE, BUTTON_SIZE.max))}
            resting={restUntil !== null}
            onTap={tap}
            onHold={openPicker}
          />
        </View>
      </View>
      <View style={styles.row}>
        <Shortcut
          icon="happy-outline"
          emoji={status?.emoji}
          caption={t('home.actions.status')}
          label={status ? t('home.actions.yourStatus', status) : t('home.actions.setStatus')}
          onPress={() => navigate('StatusEditor')}
        />
        <View style={styles.middle}>
          {restUntil === null ? (
            <>
              <TapState />
              <Touchable aria-label={t('home.tap.moreLabel')} onPress={openPicker} style={styles.more}>
                <Text variant="hint" tone="quiet" centered maxFontSizeMultiplier={1.3} style={styles.moreLabel}>
                  {t('home.tap.more')}
                </Text>
                <Icon name="chevron-up" size={14} tone="quiet" />
              </Touchable>
            </>
          ) : (
            <RestState until={restUntil} />
          )}
        </View>
        <Shortcut
          icon="chatbubble-outline"
          caption={t('home.actions.message')}
          onPress={() => navigate('MessageComposer')}
        />
      </View>
      {picking && <KindPicker onChoose={tap} onDismiss={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexGrow: 1, paddingHorizontal: SPACE.lg },
  stage: { flexGrow: 1, minHeight: MIN_STAGE_HEIGHT },
  // Out of the flow, so that the button's size never feeds back into the stage's.
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  middle: { flex: 1, justifyContent: 'center' },
  more: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  moreLabel: { flexShrink: 1 },
});
