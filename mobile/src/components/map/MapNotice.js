import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, radius, shadows } from '../../theme';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

/** A notice that floats over the map. With `onPress`, it is a button. */
export function MapNotice({ onPress, ...noticeProps }) {
  const { colors } = useTheme();
  const notice = <Notice style={[styles.notice, { backgroundColor: colors.surface }]} {...noticeProps} />;
  return onPress ? <Touchable onPress={onPress}>{notice}</Touchable> : notice;
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE, borderRadius: radius.xl, boxShadow: shadows.lg },
});
