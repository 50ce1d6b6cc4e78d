import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { TextInput, View, type ScrollView } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RevealContext, useReveal } from '../page/reveal';
import { makeStyles } from '../theme/useTheme';

/** Fast at first, so that its keys are in reach well before it has come to rest. */
const SLIDE = { duration: 160, easing: Easing.out(Easing.exp) };

function Grip(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.gripArea}>
      <View style={styles.grip} />
    </View>
  );
}

function Ground(): ReactNode {
  return <View style={useStyles().ground} />;
}

/** The sliding panel of a sheet, as tall as its content. The keyboard shrinks the room that it slides in. */
export function SheetPanel({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<ScrollView>(null);
  const { reveal, onScroll } = useReveal(scroller);

  function draggedAway(): void {
    onClose();
    // Its owner may keep it open, as when asking about unsaved text.
    sheet.current?.expand();
  }

  // `KeyboardAwareScrollView` would scroll by the keyboard's height, though the panel has already risen by as much.
  function revealField(): void {
    const field = KeyboardController.isVisible() && TextInput.State.currentlyFocusedInput();
    if (field) reveal(field);
  }

  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.room}>
      <View style={styles.room}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + 24}
          animationConfigs={SLIDE}
          overDragResistanceFactor={0}
          enablePanDownToClose
          enableContentPanningGesture={false}
          handleComponent={Grip}
          backgroundComponent={Ground}
          onClose={draggedAway}
        >
          <BottomSheetScrollView
            ref={scroller}
            onScroll={onScroll}
            onLayout={revealField}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottom }}
          >
            <RevealContext value={reveal}>{children}</RevealContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  room: { flex: 1, pointerEvents: 'box-none' },
  ground: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  gripArea: { alignItems: 'center', paddingVertical: 8 },
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.border },
}));
