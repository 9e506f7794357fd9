import { observer } from 'mobx-react-lite';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ToolButton } from '../../../components/buttons/ToolButton';
import type { LiveViewStore } from '../../../stores/liveView/LiveViewStore';
import type { JSX } from 'react';

interface ToolBarProps {
  store: LiveViewStore;
  onOpenTimerSheet: () => void;
  style: StyleProp<ViewStyle>;
}

export const ToolBar = observer(function ToolBar({
  store: { feed, view, captureTimer },
  onOpenTimerSheet,
  style,
}: ToolBarProps): JSX.Element {
  // A short pause leaves the tools enabled, so that they do not flicker.
  const isOffline =
    feed.status === 'connecting' || feed.status === 'disconnected';
  const isPictureMissing = isOffline && !feed.isFrozen;
  const isTimerRunning = captureTimer.phase !== null;

  return (
    <View style={style}>
      <ToolButton
        label="Rotate"
        icon="rotate-right"
        isDisabled={isPictureMissing}
        onPress={view.rotate}
      />
      <ToolButton
        label="Mirror"
        icon="flip-horizontal"
        isActive={view.isMirrored}
        isDisabled={isPictureMissing}
        onPress={view.toggleMirror}
      />
      <ToolButton
        label="Freeze"
        icon="snowflake"
        isActive={feed.isFrozen}
        isDisabled={isPictureMissing}
        onPress={() => feed.setFrozen(!feed.isFrozen)}
      />
      {feed.identity?.hasAccelerometer && (
        <ToolButton
          label="Upright"
          icon="screen-rotation"
          isActive={view.isUprightEnabled}
          isDisabled={isPictureMissing}
          onPress={view.toggleUpright}
        />
      )}
      <ToolButton
        label="Timer"
        icon="timer-outline"
        isActive={isTimerRunning}
        isDisabled={isOffline}
        onPress={isTimerRunning ? captureTimer.stop : onOpenTimerSheet}
      />
      {feed.identity?.hasLight && (
        <ToolButton
          label="Light"
          icon="lightbulb-on-outline"
          isActive={feed.isLightOn}
          isDisabled={isOffline}
          onPress={feed.toggleLight}
        />
      )}
    </View>
  );
});
