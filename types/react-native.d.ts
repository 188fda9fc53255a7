import type { NativeSyntheticEvent } from 'react-native';

declare module 'react-native' {
  /** Keyboard support that react-native-web forwards to the DOM. Native views ignore it. */
  interface ViewProps {
    inert?: boolean;
    onKeyDownCapture?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }

  interface ViewStyle {
    /** Removes the content from a browser's focus order and keeps its layout. */
    contentVisibility?: 'hidden';
  }
}
