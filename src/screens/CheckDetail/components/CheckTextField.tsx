import { observer } from 'mobx-react-lite';
import { TextField } from '../../../components/inputs/TextField';
import { MAX_CHECK_TEXT_LENGTH } from '../../../types/limits';
import type { CheckTextStore } from '../../../stores/records/CheckTextStore';
import type { JSX } from 'react';

interface CheckTextFieldProps {
  texts: CheckTextStore;
  field: 'details' | 'notes';
  label: string;
  placeholder: string;
}

export const CheckTextField = observer(function CheckTextField({
  texts,
  field,
  ...fieldProps
}: CheckTextFieldProps): JSX.Element {
  return (
    <TextField
      {...fieldProps}
      value={texts.getText(field)}
      errorMessage={texts.getErrorMessage(field)}
      characterLimit={MAX_CHECK_TEXT_LENGTH}
      multiline
      scrollEnabled={false}
      onChangeText={(text) => texts.setText(field, text)}
      onBlur={texts.save}
    />
  );
});
