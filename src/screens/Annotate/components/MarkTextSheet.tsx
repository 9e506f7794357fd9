import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { TextField } from '../../../components/inputs/TextField';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { getTextLimit } from '../../../stores/annotations/annotationText';
import { TOOL_DESCRIPTIONS } from '../toolDescriptions';
import type { AnnotationEditor } from '../../../stores/annotations/AnnotationEditor';
import type { AnnotationDraft } from '../../../types/schemas';

interface MarkTextSheetProps {
  editor: AnnotationEditor;
  target: AnnotationDraft;
}

/** Enters the text of a label or a note. Closing it with changes asks first. */
export function MarkTextSheet({
  editor,
  target,
}: MarkTextSheetProps): JSX.Element {
  const initialText = target.text ?? '';
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = TOOL_DESCRIPTIONS[target.kind];
  const isNote = target.kind === 'note';
  const submitText = (): void => setErrorMessage(editor.submitText(text));

  if (isConfirming) {
    return (
      <ConfirmDialog
        title="Discard this text?"
        message="What you just typed won’t be added to the photo."
        confirmLabel="Discard text"
        cancelLabel="Keep typing"
        isDanger
        onConfirm={editor.cancelText}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={`${target.text === null ? 'New' : 'Edit'} ${name.toLowerCase()}`}
      onClose={() =>
        text.trim() === initialText
          ? editor.cancelText()
          : setIsConfirming(true)
      }
      footer={<ActionButton label="Done" onPress={submitText} />}
    >
      <TextField
        label={name}
        value={text}
        placeholder={
          isNote ? 'Listed under the photo' : 'A few words on the photo'
        }
        characterLimit={getTextLimit(target.kind)}
        errorMessage={errorMessage}
        autoFocus
        multiline={isNote}
        enterKeyHint={isNote ? 'enter' : 'done'}
        submitBehavior={isNote ? 'newline' : 'submit'}
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitText}
        style={isNote && styles.note}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 96, maxHeight: 160 } });
