import { TouchableRipple } from 'react-native-paper';

/** A button with the platform's press feedback, clipped to the border radius in `style`. */
export default function Touchable({ children, ...pressableProps }) {
  return (
    <TouchableRipple borderless role="button" {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
