import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressTarget } from '../../../components/buttons/PressTarget';
import { DateTimeSheet } from '../../../components/dates/DateTimeSheet';
import { useDateFormatter, useProfileStore } from '../../../hooks/storeHooks';
import { usePalette } from '../../../hooks/usePalette';
import { MIN_TOUCH_SIZE, space } from '../../../theme/metrics';
import { typography } from '../../../theme/typography';
import { isolateText } from '../../../utils/formatting';
import { getCheckTitle } from '../../../utils/labels';
import type { CheckDetailStore } from '../../../stores/records/CheckDetailStore';
import type { Check } from '../../../types/records';

/** The editable title, and the profile with the editable date. */
export const CheckHeading = observer(function CheckHeading({
  store: { texts, setDate },
  check,
}: {
  store: CheckDetailStore;
  check: Check;
}): JSX.Element {
  const palette = usePalette();
  const profileName = useProfileStore().findProfile(check.profileId)?.name;
  const date = useDateFormatter().formatDateTime(check.checkedAt, 'weekday');
  const [isEditingTitle, setIsEditingTitle] = useState(false);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const errorMessage = texts.getErrorMessage('title');

  return (
    <View style={styles.heading}>
      <TextInput
        aria-label="Title"
        value={texts.getText('title')}
        placeholder={getCheckTitle({ ...check, title: '' })}
        placeholderTextColor={isEditingTitle ? palette.textMuted : palette.text}
        selectionColor={palette.accent}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.4}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        onChangeText={(text) =>
          texts.setText('title', text.replace(/\n/g, ' '))
        }
        onFocus={() => setIsEditingTitle(true)}
        onBlur={() => {
          setIsEditingTitle(false);
          void texts.save();
        }}
        style={[styles.title, { color: palette.text }]}
      />
      {!isEditingTitle && (
        <View style={styles.editHint}>
          <AppIcon name="pencil-outline" size={20} color={palette.textMuted} />
        </View>
      )}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" tone="danger">
          {errorMessage}
        </AppText>
      )}
      <PressTarget
        label={`${profileName}, ${date}. Change date`}
        onPress={() => {
          Keyboard.dismiss();
          setIsDateSheetOpen(true);
        }}
        style={styles.date}
      >
        <AppText tone="textMuted" style={styles.dateText}>
          {isolateText(profileName ?? '')} · {date}
        </AppText>
        <AppIcon name="chevron-down" size={18} color={palette.textMuted} />
      </PressTarget>
      {isDateSheetOpen && (
        <DateTimeSheet
          title="Date and time"
          timestamp={check.checkedAt}
          onSelect={setDate}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: -space.xs, marginBottom: -space.md },
  title: {
    ...typography.title,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 5,
    paddingLeft: 0,
    paddingRight: space.xxl,
  },
  editHint: {
    position: 'absolute',
    top: space.md,
    right: space.xs,
    pointerEvents: 'none',
  },
  date: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    maxWidth: '100%',
  },
  dateText: { flexShrink: 1 },
});
