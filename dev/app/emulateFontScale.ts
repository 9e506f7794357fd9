import { autorun } from 'mobx';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';
import type { StandInSettings } from '../standIns/standInSettings';
import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';

/** What `forwardRef` returns, which both components are in react-native-web. */
interface ForwardRefComponent {
  render(props: object, ref: unknown): ReactNode;
}

function getScaledStyle(props: TextProps): object {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const maxScale =
    props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || 10;
  const scale = `min(var(--font-scale), ${maxScale})`;
  return {
    ...(fontSize && { fontSize: `calc(${fontSize}px * ${scale})` }),
    ...(lineHeight && { lineHeight: `calc(${lineHeight}px * ${scale})` }),
  };
}

/** Applies `settings.fontScale` as a phone does; react-native-web has none. */
export function emulateFontScale(settings: StandInSettings): void {
  const components: unknown[] = [Text, TextInput];
  for (const component of components as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props: TextProps, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props)] }, ref);
  }

  // Runs before the app's listeners, which receive the same object.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = settings.fontScale;
  });
  Dimensions.get('window');
  autorun(() => {
    const { style } = document.documentElement;
    style.setProperty('--font-scale', String(settings.fontScale));
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
