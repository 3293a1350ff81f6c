import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Confirm';
import { Dialog } from '../../components/Dialog';
import { Later } from '../../components/Later';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout, space } from '../../components/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGoBack } from '../../hooks/useGoBack';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SIZE } from '../../utils/puzzle/rules';
import { hintShow, stillShow } from '../../utils/puzzle/show';
import { hintText } from '../../utils/puzzle/words';
import { Board, useCellSize } from './Board';
import { Cells } from './Cells';
import { DailyXp } from './DailyXp';
import { EndCard } from './EndCard';
import { Scoreboard } from './Scoreboard';
import { Stage } from './Stage';
import { useAim } from './useAim';
import { usePuzzle } from './usePuzzle';

const HOW_TO_PLAY = 'Swipe a tile, or tap two neighbours, to line up three or more.';

export function PuzzleScreen() {
  const { game, best, show, news, swap, restart } = usePuzzle();
  const { board, result } = game;
  const aim = useAim(show || result ? null : board, swap);
  const { hint, selected } = aim;
  const [confirming, setConfirming] = useState(false);
  const [held, setHeld] = useState(false);
  const size = useCellSize();
  const { bottom } = useSafeAreaInsets();
  const nudge = useReducedMotion() ? null : hint;
  const resting = useMemo(
    () => (nudge ? hintShow(board, nudge) : stillShow(board)),
    [board, nudge],
  );
  const status = hint && aim.hintWasAsked ? hintText(board, hint) : show ? '' : news;
  useAnnouncement(result ? null : status);

  function startAgain() {
    setConfirming(false);
    restart();
  }

  const stage = <Stage show={show ?? resting} size={size} loop={!show} />;
  return (
    <Screen title="Puzzle" onBack={useGoBack()} ownScroll view={result ? 'over' : 'playing'}>
      {/* iOS would take a swipe on the board for a scroll, whoever holds the touch. */}
      <ScrollView
        testID="puzzle-page"
        scrollEnabled={!held}
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={Platform.OS !== 'web'}
        contentContainerStyle={[layout.grow, layout.stack, { paddingBottom: bottom + space.lg }]}
      >
        <Scoreboard {...{ game, best, show }} />
        {result ? (
          <View style={[styles.ending, { minHeight: size * SIZE }]}>
            <View style={layout.decoration}>
              <Board size={size}>
                <View style={[layout.decoration, styles.faded]}>{stage}</View>
              </Board>
            </View>
            <EndCard score={game.score} {...result} onPlayAgain={startAgain} />
          </View>
        ) : (
          <>
            <Board size={size}>
              {stage}
              <Later>
                <Cells
                  {...{ board, size, selected, hint }}
                  onTap={aim.tap}
                  onSwap={aim.swap}
                  onHold={setHeld}
                />
              </Later>
            </Board>
            <View style={[layout.gutter, layout.wrap]}>
              <Button grow look="raised" label="Hint" icon={Lightbulb} onPress={aim.askForHint} />
              <Button
                grow
                look="raised"
                label="New game"
                icon={RotateCcw}
                onPress={() => setConfirming(true)}
              />
            </View>
            <Text role="status" tone="onFill" centred style={[layout.gutter, styles.status]}>
              {status || (news ? '' : HOW_TO_PLAY)}
            </Text>
          </>
        )}
        <Later>
          <DailyXp paused={show !== null} />
        </Later>
      </ScrollView>
      {confirming && !result && (
        <Dialog label="New game" onClose={() => setConfirming(false)}>
          <Confirm
            question="Start a new game?"
            detail="This one will be lost, and earns no XP."
            cancelLabel="Keep playing"
            confirmLabel="Start again"
            onConfirm={startAgain}
            onCancel={() => setConfirming(false)}
          />
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ending: { justifyContent: 'center' },
  faded: { opacity: 0.35 },
  status: { minHeight: 44 },
});
