import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme';

interface SwipeToDeleteProps {
  children: ReactNode;
  onDelete(): void;
}

/** Swiping left uncovers a delete button. Screen readers use the row's own delete action in its place. */
export function SwipeToDelete({ children, onDelete }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <Touchable aria-hidden aria-label="Delete" tabIndex={-1} onPress={onDelete} style={styles.action}>
          <Icon name="trash" size={22} color="onSolid" />
        </Touchable>
      )}
    >
      {/* A tap on a swiped row closes it, and does not open the entry. */}
      <View style={isOpen && styles.untouchable}>{children}</View>
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  content: { backgroundColor: colors.card },
  untouchable: { pointerEvents: 'none' },
  action: { width: 84, alignItems: 'center', backgroundColor: colors.tones.malicious.solid },
}));
