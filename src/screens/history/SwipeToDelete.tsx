import { useState, type ReactElement, type ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme';

interface SwipeToDeleteProps {
  /** While the row is open, a tap closes it, so the content should not respond. */
  renderContent(isOpen: boolean): ReactNode;
  onDelete(): void;
}

/** Swiping left uncovers a delete button. Screen readers use the row's own delete action in its place. */
export function SwipeToDelete({ renderContent, onDelete }: SwipeToDeleteProps): ReactElement {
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
      {renderContent(isOpen)}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  content: { backgroundColor: colors.card },
  action: { width: 84, alignItems: 'center', backgroundColor: colors.tones.malicious.solid },
}));
