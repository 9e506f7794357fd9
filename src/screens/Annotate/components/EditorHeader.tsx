import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextButton } from '../../../components/buttons/TextButton';
import { HeaderBar } from '../../../components/layout/HeaderBar';
import { MIN_TOUCH_SIZE, radius, space } from '../../../theme/metrics';
import type { AnnotateStore } from '../../../stores/annotations/AnnotateStore';
import type { AnnotationEditor } from '../../../stores/annotations/AnnotationEditor';
import type { JSX } from 'react';

export const EditorHeader = observer(function EditorHeader({
  store,
  editor: { history },
}: {
  store: AnnotateStore;
  editor: AnnotationEditor;
}): JSX.Element {
  const navigation = useNavigation();
  return (
    <HeaderBar
      leading={
        <TextButton
          label="Cancel"
          tone="text"
          onPress={() => navigation.goBack()}
        />
      }
      center={
        <View style={styles.history}>
          <IconButton
            label="Undo"
            icon="undo"
            isDisabled={!history.canUndo}
            onPress={history.undo}
          />
          <IconButton
            label="Redo"
            icon="redo"
            isDisabled={!history.canRedo}
            onPress={history.redo}
          />
        </View>
      }
      trailing={
        <ActionButton
          label="Save"
          isBusy={store.saveStatus === 'saving'}
          onPress={store.save}
          style={styles.save}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  history: { flexDirection: 'row' },
  save: {
    minHeight: MIN_TOUCH_SIZE,
    marginRight: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 0,
    borderRadius: radius.full,
  },
});
