import { createContext, use, type ReactNode, type Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { FONT_SCALE_STORAGE_KEY } from '../app-services/browserStorageKeys';

type ForwardRefComponent = { render: (props: TextProps, ref: Ref<unknown>) => ReactNode };

// CSS shrinks a Text to fit its row. Yoga does not, so on a phone the same row overflows.
const YOGA_TEXT_RULE = ":where([dir='auto']) { flex-shrink: 0; min-width: 0; max-width: 100% }";

const MaxMultiplierContext = createContext(Infinity);

/** Lays text out as a phone does, at the system text size that localStorage holds. */
export function emulatePhoneText(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(YOGA_TEXT_RULE);
  document.adoptedStyleSheets = [styleSheet];

  const fontScale = Number(localStorage.getItem(FONT_SCALE_STORAGE_KEY) ?? 1);
  if (fontScale === 1) return;
  overrideWindowFontScale(fontScale);
  scaleComponentText(Text as unknown as ForwardRefComponent, fontScale);
  scaleComponentText(TextInput as unknown as ForwardRefComponent, fontScale);
}

/** react-native-web resets `fontScale` to 1 on every resize. */
function overrideWindowFontScale(fontScale: number): void {
  function setFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}

function scaleComponentText(component: ForwardRefComponent, fontScale: number): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    'use no memo';
    const inheritedMultiplier = use(MaxMultiplierContext);
    const maxMultiplier =
      props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? inheritedMultiplier);
    const scaledStyle = scaleTextStyle(props.style, Math.min(fontScale, maxMultiplier));
    return (
      <MaxMultiplierContext value={maxMultiplier}>
        {renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref)}
      </MaxMultiplierContext>
    );
  };
}

function scaleTextStyle(style: TextProps['style'], multiplier: number): TextStyle {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}
