import 'react-native';

// What react-native-web adds and the kit uses. Phones ignore all of it.
declare module 'react-native' {
  interface PressableStateCallbackType {
    readonly hovered?: boolean;
  }
  interface PressableProps {
    onKeyDown?: (event: { key: string; preventDefault(): void }) => void;
  }
  interface AccessibilityProps {
    'aria-current'?: boolean;
    'aria-describedby'?: string;
    'aria-invalid'?: boolean;
    'aria-level'?: number;
    'aria-pressed'?: boolean;
    inert?: boolean;
  }
  interface ViewProps {
    dataSet?: Record<string, boolean>;
  }
  interface ViewStyle {
    transitionDuration?: string;
    transitionProperty?: string;
    contentVisibility?: 'auto' | 'hidden';
    readingOrder?: string;
    willChange?: 'transform';
  }
}
