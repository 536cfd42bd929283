import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressedStyle } from '../../config/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button by default, and dimmed while it is pressed. */
export const Touchable = ({ style, ...rest }: TouchableProps): ReactElement => (
  <Pressable role="button" {...rest} style={({ pressed }) => [style, pressed && pressedStyle]} />
);
